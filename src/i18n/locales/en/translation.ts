export const translation = { errors: {} };
