import type { Translated } from '../../types';
import type { translation as english } from '../en/translation';

export const translation: Translated<typeof english> = {
  translate: 'Traducir',
  translateTo: 'Traducir al {{language}}',
  translating: 'Traduciendo…',
  translatedFrom: 'Traducido del {{language}}',
  writtenIn: 'Escrito en {{language}}',
  machineTranslation: 'Automáticamente',
  showOriginal: 'Ver original',
  language: 'Idioma',
  chooseLanguage: 'Elegir otro idioma',
  sheetTitle: 'Traducir a',
  recent: 'Recientes',
  available: 'Disponibles para este lugar',
  availableOffline: 'Sin conexión',
  onlyCached:
    'El servicio de traducción no está disponible. Solo se pueden ver las traducciones existentes.',
  noTargets: 'Aún no se pueden traducir los lugares escritos en {{language}}.',
  offline: 'No tienes conexión. Conéctate para traducir este lugar.',
  originalName: 'Nombre original',
  originalNameHint: 'Enséñaselo a un taxista o al preguntar el camino.',
  enlargeName: 'Ampliar o copiar el nombre original',
  copyName: 'Copiar nombre',
  copied: 'Copiado',
  errors: {
    unsupported_language: 'Ese idioma no está disponible para este lugar. Elige otro.',
    translation_not_configured: 'El servicio de traducción no está disponible.',
    translation_failed: 'El servicio de traducción no está disponible. Inténtalo más tarde.',
    translation_timeout: 'El servicio de traducción ha tardado demasiado. Inténtalo de nuevo.',
    translation_busy: 'El servicio de traducción está saturado. Inténtalo en un minuto.',
    translation_malformed: 'El servicio de traducción no ha podido traducir bien este lugar.',
  },
};
