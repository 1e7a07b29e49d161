export * from './client';
export * from './errors';
export type { Connection } from './request';
