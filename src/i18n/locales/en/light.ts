export const light = { errors: {} };
