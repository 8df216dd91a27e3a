interface Destination {
  name: string;
  lat: number;
  lng: number;
}

/** The URL that opens `destination` in the phone's own maps app. */
export function buildDirectionsUrl({ name, lat, lng }: Destination, platform: string): string {
  const position = `${lat.toFixed(6)},${lng.toFixed(6)}`;
  if (platform === 'ios') return `https://maps.apple.com/?daddr=${position}`;
  // Parentheses delimit the label, and encodeURIComponent leaves them as they are.
  const label = encodeURIComponent(name.replace(/[()]/g, ''));
  return `geo:${position}?q=${position}(${label})`;
}
