export function groupBy<T, K>(items: Iterable<T>, getKey: (item: T) => K): Map<K, [T, ...T[]]> {
  const groups = new Map<K, [T, ...T[]]>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

export function moveItem<T>(items: readonly T[], fromIndex: number, toIndex: number): T[] {
  const moved = [...items];
  moved.splice(toIndex, 0, ...moved.splice(fromIndex, 1));
  return moved;
}
