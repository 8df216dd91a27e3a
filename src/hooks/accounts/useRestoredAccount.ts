export function useRestoredAccount(): boolean {
  return true;
}
