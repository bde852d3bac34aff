/** Returns the item after (1) or before (-1) `current`, wrapping around; without one, the first or last. */
export function getAdjacentItem<Item>(
  items: readonly Item[],
  { current, step }: { current: Item | undefined; step: number },
): Item | undefined {
  const index = current === undefined ? -1 : items.indexOf(current);
  if (index === -1) return items.at(step > 0 ? 0 : -1);
  return items.at((index + step) % items.length);
}
