/** An inference session runs one input at a time, so its callers cannot use Promise.all. */
export async function mapInSequence<Item, Result>(
  items: readonly Item[],
  mapItem: (item: Item) => Promise<Result>,
): Promise<Result[]> {
  const results: Result[] = [];
  for (const item of items) results.push(await mapItem(item));
  return results;
}
