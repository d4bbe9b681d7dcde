interface PackedColumn {
  name: string;
  /** Each distinct value once, in order of first use. */
  values: unknown[];
  /** Into `values`, by record. Omitted when the records cycle through `values`, as with a constant or a unique field. */
  indexes?: number[];
}

/** JSON that is several times shorter than the records' own, when their values repeat. */
export interface PackedRecords {
  recordCount: number;
  columns: PackedColumn[];
}

const ABSENT_INDEX = -1;

function packColumn(records: readonly Record<string, unknown>[], name: string): PackedColumn {
  const values: unknown[] = [];
  const indexesByPrimitive = new Map<unknown, number>([[undefined, ABSENT_INDEX]]);
  const indexesByJson = new Map<unknown, number>();
  const indexes = records.map(({ [name]: value }) => {
    const isObject = typeof value === 'object' && value !== null;
    const knownIndexes = isObject ? indexesByJson : indexesByPrimitive;
    const key = isObject ? JSON.stringify(value) : value;
    const knownIndex = knownIndexes.get(key);
    if (knownIndex !== undefined) return knownIndex;
    knownIndexes.set(key, values.length);
    return values.push(value) - 1;
  });
  const needsIndexes = indexes.some((valueIndex, recordIndex) => valueIndex !== recordIndex % values.length);
  return needsIndexes ? { name, values, indexes } : { name, values };
}

export function packRecords(records: readonly Record<string, unknown>[]): PackedRecords {
  const names = new Set<string>();
  for (const record of records) for (const name in record) names.add(name);
  return { recordCount: records.length, columns: [...names].map((name) => packColumn(records, name)) };
}

/** Records share their equal values. A field that a record lacked is undefined. */
export function unpackRecords({ recordCount, columns }: PackedRecords): Record<string, unknown>[] {
  // Copies of one object share a hidden class.
  const template: Record<string, unknown> = Object.fromEntries(columns.map(({ name }) => [name, null]));
  return Array.from({ length: recordCount }, (_value, recordIndex) => {
    const record = { ...template };
    for (const { name, values, indexes } of columns) {
      record[name] = values[indexes?.[recordIndex] ?? recordIndex % values.length];
    }
    return record;
  });
}
