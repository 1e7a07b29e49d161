export { LiveScreen as default } from '@/components/mix/LiveScreen';
