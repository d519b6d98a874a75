export const sparks = {} as const;
