export function PinPickerScreen() {
  return null;
}
