export function sumBy<Value>(
  values: readonly Value[],
  getAmount: (value: Value) => number,
): number {
  return values.reduce((total, value) => total + getAmount(value), 0)
}

export function groupByItemId<Entry extends { itemId: string }>(
  entries: readonly Entry[],
): Map<string, Entry[]> {
  const groups = new Map<string, Entry[]>()
  for (const entry of entries) {
    const group = groups.get(entry.itemId)
    if (group) group.push(entry)
    else groups.set(entry.itemId, [entry])
  }
  return groups
}

/** Removes `value` if it is present and appends it otherwise. */
export function toggleValue<Value>(values: readonly Value[], value: Value): Value[] {
  return values.includes(value) ? values.filter((other) => other !== value) : [...values, value]
}
