export const messages = { errors: {} };
