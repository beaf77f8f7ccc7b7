/** Returns `values` with `value` removed if it is present, and appended if it is not. */
export function toggleValue<Value>(values: Value[], value: Value): Value[] {
  return values.includes(value)
    ? values.filter(other => other !== value)
    : [...values, value];
}
