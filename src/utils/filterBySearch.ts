import { foldSearchText } from '@inkfield/core';

/** Returns the `items` whose text contains every word of `searchText`, ignoring case and accents. */
export function filterBySearch<Item>(
  items: readonly Item[],
  searchText: string,
  getText: (item: Item) => string,
): Item[] {
  const terms = foldSearchText(searchText).split(' ');
  return items.filter(item => {
    const text = foldSearchText(getText(item));
    return terms.every(term => text.includes(term));
  });
}
