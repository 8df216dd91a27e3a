export const discover = { errors: {} };
