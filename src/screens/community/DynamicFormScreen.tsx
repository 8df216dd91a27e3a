export function DynamicFormScreen() {
  return null;
}
