/**
 * Awaits `processItem` for each of `items` in order, and then throws the first error, if any. One
 * site's lock timeout therefore does not keep a job from the other sites.
 */
export async function processEach(items, processItem) {
  const errors = [];
  for (const item of items) await processItem(item).catch((error) => errors.push(error));
  if (errors.length > 0) throw errors[0];
}
