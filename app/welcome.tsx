export { Welcome as default } from '@/components/account/Welcome';
