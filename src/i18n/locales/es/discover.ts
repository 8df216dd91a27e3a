import type { Translated } from '../../types';
import type { discover as english } from '../en/discover';

export const discover: Translated<typeof english> = {
  segments: {
    spots: 'Lugares',
    works: 'Obras',
    collections: 'Colecciones',
  },
  browseTypes: 'Explorar por tipo',
  noMatches: 'Nada coincide con este filtro',
  filteredBy: 'Filtro: {{filterDescription}}.',
  empty: {
    spots: 'Aún no hay lugares: añade el primero',
    spotsHint: 'Marca dónde hiciste tu foto favorita.',
    works: 'Aún no hay obras',
    worksHint: 'Comparte una foto y cuenta cómo la hiciste.',
    collections: 'Aún no hay colecciones',
    collectionsHint: 'Reúne lugares para un viaje u obras de un tema.',
  },
  sort: {
    title: 'Ordenar por',
    newest: 'Más recientes',
    saveCount: 'Más guardados',
    nearest: 'Más cercanos',
    near: 'Cerca de: {{name}}',
    mapCenter: 'centro del mapa',
    noLocation:
      'Tu ubicación no está disponible; las distancias se miden desde el centro del mapa.',
  },
  filter: {
    title: 'Filtrar',
    active: 'Filtrar, activos: {{count}}',
    types: 'Tipos',
    country: 'País',
    anyCountry: 'En cualquier país',
    region: 'Región',
    anyRegion: 'Todo el país',
    reset: 'Borrar',
    show: 'Ver {{countLabel}}',
    remove: 'Quitar {{name}} del filtro',
    categories: {
      all: 'Ambos',
      spots: 'Lugares',
      events: 'Eventos',
    },
  },
  search: {
    placeholder: 'Busca lugares y ciudades',
    works: 'Busca obras',
    collections: 'Busca colecciones',
    places: 'Localidades',
    recent: 'Recientes',
    clearRecent: 'Borrar',
    showOnMap: 'Ver {{name}} en el mapa',
    keepTyping: 'Sigue escribiendo o pulsa Buscar.',
    prefixHint: 'Revisa la ortografía o prueba con el inicio de una palabra.',
  },
};
