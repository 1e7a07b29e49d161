export type { Edit, Fields } from './edit';
export * from './errors';
export * from './notebook';
export * from './slots';
