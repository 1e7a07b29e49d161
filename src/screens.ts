export { HouseBanner } from '@/components/plan/HouseBanner';
export { Routes } from './Routes';
