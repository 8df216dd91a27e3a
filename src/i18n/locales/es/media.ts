import type { Translated } from '../../types';
import type { media as english } from '../en/media';

export const media: Translated<typeof english> = {
  addPhotos: 'Añadir fotos',
  addPhotosOrVideo: 'Añadir fotos o vídeo',
  limits: 'Hasta {{maxImageCount}} fotos',
  limitsWithVideo: 'Hasta {{maxImageCount}} fotos y un vídeo de {{seconds}} segundos',
  reorderHint: 'Mantén pulsado y arrastra para ordenar, o toca para ver opciones.',
  itemNames: {
    image: 'Foto {{position}}',
    video: 'Vídeo {{position}}',
  },
  moveFirst: 'Mover al principio',
  moveEarlier: 'Mover antes',
  moveLater: 'Mover después',
  remove: 'Quitar',
  removeItem: 'Quitar {{name}}',
  uploading: 'Subiendo {{name}}',
  uploaded: '{{name}}: subida completada',
  retryUpload: 'Reintentar la subida de {{name}}',
  pickFailed: 'No se pudo obtener ese archivo de tu galería. Inténtalo de nuevo.',
  unreadableFile: 'No se puede leer este archivo. Elígelo de nuevo o prueba con otro.',
  refusals: {
    tooManyImages: 'Puedes añadir hasta {{maxImageCount}} fotos.',
    tooManyVideos: 'Solo puedes añadir un vídeo.',
    videoTooLong: 'Ese vídeo dura más de {{seconds}} segundos. Recórtalo e inténtalo de nuevo.',
    videoTooLarge: 'Ese vídeo ocupa más de {{megabytes}} MB. Recórtalo e inténtalo de nuevo.',
  },
  openPhoto: 'Abrir la foto {{position}} de {{total}}',
  playVideo: 'Reproducir vídeo',
  playbackFailed: 'No se pudo reproducir el vídeo. Toca para reintentarlo.',
  errors: {
    unsupported_media: 'Usa una foto JPEG, PNG, WebP o HEIC, o un vídeo MP4 o MOV.',
    corrupt_media: 'Este archivo está dañado. Prueba con otro.',
    image_too_large: 'Esta foto es demasiado grande. Elige una más pequeña.',
    too_many_pixels: 'Esta foto tiene demasiados píxeles. Elige una más pequeña.',
    video_too_large: 'Este vídeo es demasiado grande. Recórtalo e inténtalo de nuevo.',
    video_too_long: 'Este vídeo es demasiado largo. Recórtalo e inténtalo de nuevo.',
    unknown_media: 'Esa subida ha caducado. Añade el archivo de nuevo.',
  },
};
