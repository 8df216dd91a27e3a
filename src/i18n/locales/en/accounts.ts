export const accounts = { errors: {} };
