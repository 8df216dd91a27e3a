export type MediaService = object;
