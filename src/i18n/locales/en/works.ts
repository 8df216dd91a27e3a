export const works = { errors: {} };
