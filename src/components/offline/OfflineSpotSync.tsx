export function OfflineSpotSync() {
  return null;
}
