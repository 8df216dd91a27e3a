export const map = {
  label: 'Map',
  locate: 'Show my position',
  positionUnavailable:
    'Your position isn’t available. Check that location access is on for Standpoint.',
  openSpotOnMap: 'Open {{name}} on the map',
  markers: {
    spot: '{{type}} spot',
    event: 'Event',
    selected: 'Selected marker',
    cluster: 'Group of {{size}}',
    minimumCount: '{{size}}+',
  },
  list: {
    open: 'List spots in view',
    inViewTitle: 'In view: {{size}}',
    sharedPositionTitle: 'At this position: {{size}}',
    truncated: 'There is more here than the map can show. Zoom in to see everything.',
    showMore: 'Show more',
  },
  status: {
    empty: 'No spots in this area yet',
    noResults: 'Nothing here matches your filter',
    zoomOut: 'Zoom out',
    addSpot: 'Add a spot',
    spotRemoved: 'This spot is no longer available.',
  },
  pin: {
    title: 'Place the pin',
    label: 'Pin',
    choose: 'Choose on the map',
    change: 'Change',
    search: 'Place or coordinates',
    useCoordinates: 'Use these coordinates',
    coordinatesHelp:
      'Type latitude (up to 90) and then longitude (up to 180), like 51.5, -0.12 or 51°30′N 0°7′W.',
    useMyPosition: 'Use my position',
    emptyTitle: 'No pin yet',
    emptyHint: 'Tap the map, search for a place or type coordinates.',
    moveHint: 'Tap the map or drag the pin to adjust it.',
    confirm: 'Use this location',
  },
};
