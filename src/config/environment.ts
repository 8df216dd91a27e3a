/** The server's address. Expo inlines it when the bundle is built. */
export const API_URL = process.env.EXPO_PUBLIC_API_URL ?? '';

export const LINK_PREFIX = 'standpoint://';
