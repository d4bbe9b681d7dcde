import isEqual from 'react-fast-compare';

type Fields = Record<string, unknown>;

/** Three versions of one value: `local` and `remote` were each changed from `base`. */
interface Versions<Value> {
  base: Value;
  local: Value;
  remote: Value;
}

function isRecord(value: unknown): value is Fields {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

function isRecordList(value: unknown): value is Fields[] {
  return Array.isArray(value) && value.every(isRecord);
}

function listIds(items: Fields[]): unknown[] {
  return items.flatMap(({ id }) => id ?? []);
}

/** Matches items by `id`. An item without one is not saved yet. */
function mergeItems({ base, local, remote }: Versions<Fields[]>, onConflict: () => void): Fields[] {
  const orderedItems = isEqual(listIds(local), listIds(base)) ? [...remote, ...local] : [...local, ...remote];
  const savedItems = [...new Set(listIds(orderedItems))].flatMap((id) => {
    const findItem = (items: Fields[]): Fields | undefined => items.find((item) => item.id === id);
    const item = mergeValues({ base: findItem(base), local: findItem(local), remote: findItem(remote) }, onConflict);
    // An edited item that was deleted remotely becomes a new one.
    return item ? { ...item, id: findItem(remote)?.id } : [];
  });
  // Placeholders, and items that may have been saved from this form although the response was lost.
  const newItems = [...base, ...remote].filter(({ id }) => !listIds(base).includes(id));
  const isKnown = (item: Fields): boolean => newItems.some((other) => isEqual({ ...other, ...item }, other));
  return [...savedItems, ...local.filter((item) => item.id === undefined && !isKnown(item))];
}

/** A three-way merge. Where both sides changed the same field, it keeps `local` and calls onConflict. */
export function mergeValues<Value>({ base, local, remote }: Versions<Value>, onConflict: () => void): Value {
  if (isEqual(remote, base) || isEqual(remote, local)) return local;
  if (isEqual(local, base)) return remote;
  if (isRecord(base) && isRecord(local) && isRecord(remote)) {
    const entries = Object.keys({ ...local, ...remote }).map((key) => [
      key,
      mergeValues({ base: base[key], local: local[key], remote: remote[key] }, onConflict),
    ]);
    return Object.fromEntries(entries.filter(([, value]) => value !== undefined)) as Value;
  }
  if (isRecordList(base) && isRecordList(local) && isRecordList(remote) && listIds([...local, ...remote]).length > 0)
    return mergeItems({ base, local, remote }, onConflict) as Value;
  onConflict();
  return local;
}
