/** One page of a keyset-paginated list. */
export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}
