const darkMapColors = {
  water: '#0C1219',
  land: '#201D17',
  park: '#1F241A',
  road: '#332E25',
  boundary: '#40392E',
  label: '#A79D91',
};

export type MapColors = typeof darkMapColors;

const lightMapColors: MapColors = {
  water: '#C9DCE6',
  land: '#F7EFE0',
  park: '#E1E8CC',
  road: '#FFFFFF',
  boundary: '#D3C4AA',
  label: '#6B5B48',
};

export function getMapColors(isDark: boolean): MapColors {
  return isDark ? darkMapColors : lightMapColors;
}
