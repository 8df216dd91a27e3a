export const community = { errors: {} };
