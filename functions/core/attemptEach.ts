/** Calls `callback` for each of `items` in order. Failures are thrown together at the end. */
export async function attemptEach<Item>(
  items: Iterable<Item>,
  callback: (item: Item) => Promise<unknown> | undefined,
): Promise<void> {
  const failures: unknown[] = [];
  for (const item of items) {
    try {
      await callback(item);
    } catch (error) {
      failures.push(error);
    }
  }
  if (failures.length > 0) throw new AggregateError(failures, failures.map(String).join('; '));
}
