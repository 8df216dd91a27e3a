export const API_PORT = Number(process.env.API_PORT ?? 8090);
export const API_URL = `http://127.0.0.1:${API_PORT}`;
export const PREVIEW_PORT = 8092;
