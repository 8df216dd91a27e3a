import type { Translated } from '../../types';
import type { map as english } from '../en/map';

export const map: Translated<typeof english> = {
  label: 'Mapa',
  locate: 'Mostrar mi posición',
  positionUnavailable:
    'Tu posición no está disponible. Comprueba que Standpoint tiene acceso a la ubicación.',
  openSpotOnMap: 'Abrir {{name}} en el mapa',
  markers: {
    spot: 'Lugar: {{type}}',
    event: 'Evento',
    selected: 'Marcador seleccionado',
    cluster: 'Grupo de {{size}}',
    minimumCount: '{{size}}+',
  },
  list: {
    open: 'Ver la lista de lugares visibles',
    inViewTitle: 'A la vista: {{size}}',
    sharedPositionTitle: 'En este punto: {{size}}',
    truncated: 'Aquí hay más de lo que cabe en el mapa. Acércate para verlo todo.',
    showMore: 'Mostrar más',
  },
  status: {
    empty: 'Aún no hay lugares en esta zona',
    noResults: 'Aquí nada coincide con tu filtro',
    zoomOut: 'Alejar',
    addSpot: 'Añadir un lugar',
    spotRemoved: 'Este lugar ya no está disponible.',
  },
  pin: {
    title: 'Coloca el marcador',
    label: 'Marcador',
    choose: 'Elegir en el mapa',
    change: 'Cambiar',
    search: 'Localidad o coordenadas',
    useCoordinates: 'Usar estas coordenadas',
    coordinatesHelp:
      'Escribe la latitud (hasta 90) y luego la longitud (hasta 180), como 51.5, -0.12 o 51°30′N 0°7′W.',
    useMyPosition: 'Usar mi posición',
    emptyTitle: 'Aún no hay marcador',
    emptyHint: 'Toca el mapa, busca una localidad o escribe unas coordenadas.',
    moveHint: 'Toca el mapa o arrastra el marcador para ajustarlo.',
    confirm: 'Usar esta ubicación',
  },
};
