import type { Translated } from '../../types';
import type { editing as english } from '../en/editing';

export const editing: Translated<typeof english> = {
  newSpot: 'Nuevo lugar',
  editSpot: 'Editar lugar',
  suggestEdit: 'Sugerir un cambio',
  suggestionNotice:
    'Tus cambios se aplican al momento. Aparecen en el historial y se avisa al autor.',
  published: 'Lugar publicado',
  saved: 'Cambios guardados',
  placeholders: {
    name: 'Como lo llaman los fotógrafos',
    description: 'Qué se ve desde aquí y por qué funciona',
    transport: 'Estación, aparcamiento, camino a pie',
    gearAdvice: 'Focales, filtros, normas sobre trípodes',
    bestTime: 'Época, hora, tiempo',
    tips: 'Composición y ajustes',
    notes: 'Precios, permisos, seguridad, normas',
  },
  required: {
    type: 'Elige un tipo.',
    position: 'Coloca el marcador donde se sitúa el fotógrafo.',
    countryCode: 'Elige un país.',
  },
  chooseCountry: 'Elige un país',
  lookingUpRegion: 'Buscando la región…',
  manualRegion: 'No hemos podido completarlo a partir del marcador. Indica el país y la región.',
  directionHint: 'Opcional. Indica a otros cuándo hay luz frontal o contraluz.',
  languageHint: 'Los lectores podrán traducirlo desde este idioma.',
  existingSpots_one:
    'Ya hay un lugar junto a este marcador. Si es la misma vista, mejora el existente.',
  existingSpots_other:
    'Ya hay lugares junto a este marcador. Si alguno es la misma vista, mejóralo.',
  conflictWithText:
    'Alguien acaba de cambiarlo a «{{text}}». Guarda de nuevo para sustituirlo por el tuyo.',
  deleteSpot: 'Eliminar lugar',
  deleteTitle: '¿Eliminar este lugar?',
  deleteMessage:
    'Desaparecerá del mapa y de las colecciones, con sus comentarios. Las fotos seguirán en los perfiles de sus autores.',
  deleted: 'Lugar eliminado',
  addedAt: 'Añadió este lugar {{age}}',
  firstPhoto: 'Ponle portada a tu lugar.',
  addPhoto: 'Añade tu foto',
  history: {
    title: 'Historial de cambios',
    before: 'Antes',
    after: 'Después',
    emptyValue: '(vacío)',
    number: 'Cambio {{number}}',
    reverts: 'Revierte el cambio {{number}}',
    deletedEditor: 'Cuenta eliminada',
    revert: 'Revertir',
    revertTitle: '¿Revertir este cambio?',
    revertMessage: 'Volverán los valores anteriores, salvo en los campos editados después.',
    emptyTitle: 'Aún no hay cambios',
    emptyMessage: '¿Algo está desactualizado? Cualquiera puede mejorar un lugar.',
  },
  errors: {
    edit_conflict: 'Alguien lo cambió mientras editabas. Revísalo y guarda de nuevo.',
    revision_superseded: 'Otros cambios posteriores ya han sustituido este.',
    edit_not_allowed: 'No puedes editar este lugar.',
    blank_text: 'Este campo no puede quedar vacío.',
  },
};
