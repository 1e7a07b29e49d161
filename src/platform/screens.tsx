export { HouseBanner, Routes } from '@/screens';
