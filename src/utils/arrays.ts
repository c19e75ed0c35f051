/** Returns `items` without `item` if it is present, or else with it appended. */
export function toggleItem<Item>(items: Item[], item: Item): Item[] {
  return items.includes(item) ? items.filter((other) => other !== item) : [...items, item];
}

/** Returns `items` in the order of `ids`. Items that `ids` omits come last. */
export function sortByIds<Item extends { id: string }>(items: Item[], ids: string[]): Item[] {
  const listedItems = ids.flatMap((id) => items.filter((item) => item.id === id));
  const otherItems = items.filter((item) => !ids.includes(item.id));
  return [...listedItems, ...otherItems];
}

/** Returns one of `items`, and the same one for the same `text`. */
export function pickByText<Item>(items: Item[], text: string): Item | undefined {
  const checksum = [...text].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return items[checksum % items.length];
}
