/** The entries of `values` that differ from `baseValues`. */
export function selectChangedValues<Values extends object>(
  values: Values,
  baseValues: NoInfer<Values>,
): Partial<Values> {
  const entries = Object.entries(values).filter(
    ([name, value]) => JSON.stringify(value) !== JSON.stringify(baseValues[name as keyof Values]),
  );
  return Object.fromEntries(entries) as Partial<Values>;
}

export function hasChangedValues<Values extends object>(
  values: Values,
  baseValues: NoInfer<Values>,
): boolean {
  return Object.keys(selectChangedValues(values, baseValues)).length > 0;
}
