export const set = {} as const;
