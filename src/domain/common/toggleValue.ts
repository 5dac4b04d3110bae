/** Removes `value` from `values` if it is there, and appends it otherwise. */
export function toggleValue<T>(values: readonly T[], value: T): T[] {
  return values.includes(value)
    ? values.filter(other => other !== value)
    : [...values, value];
}
