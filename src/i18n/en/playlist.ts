export const playlist = {} as const;
