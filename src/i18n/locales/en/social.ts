export const social = { errors: {} };
