export const editing = { errors: {} };
