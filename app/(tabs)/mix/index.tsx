export { MixScreen as default } from '@/components/mix/MixScreen';
