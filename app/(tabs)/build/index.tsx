export { BuildScreen as default } from '@/components/build/BuildScreen';
