export const dynamicKeys = { all: ['dynamics'] as const };
