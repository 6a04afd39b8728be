export function sumBy<Item>(items: Item[], getValue: (item: Item) => number): number {
  return items.reduce((total, item) => total + getValue(item), 0);
}

/** `items` must not be empty. */
export function averageBy<Item>(items: Item[], getValue: (item: Item) => number): number {
  return sumBy(items, getValue) / items.length;
}

/** `Map.groupBy`, which Node 20 lacks. */
export function groupBy<Item, Key>(items: Item[], getKey: (item: Item) => Key): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

export function concatBytes(chunks: Uint8Array[]): Uint8Array<ArrayBuffer> {
  const bytes = new Uint8Array(sumBy(chunks, (chunk) => chunk.length));
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}

export function splitBytes(bytes: Uint8Array, maxLength: number): Uint8Array[] {
  return Array.from({ length: Math.ceil(bytes.length / maxLength) }, (_, index) =>
    bytes.subarray(index * maxLength, (index + 1) * maxLength),
  );
}
