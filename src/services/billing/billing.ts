export type * from '@/domain/billing';
