export function sortByIndex<T extends { sortIndex: number }>(
  records: readonly T[],
): readonly T[] {
  return records
    .slice()
    .sort((first, second) => first.sortIndex - second.sortIndex);
}

/** Returns a copy of `items` in which `item` is at `toIndex`. */
export function moveItem<T>(
  items: readonly T[],
  item: T,
  toIndex: number,
): readonly T[] {
  const result = items.filter(other => other !== item);
  result.splice(toIndex, 0, item);
  return result;
}
