export const spots = { errors: {} };
