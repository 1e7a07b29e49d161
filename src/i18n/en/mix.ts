export const mix = {} as const;
