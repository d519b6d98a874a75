/** Returns `selection` without `item` if it has it, and otherwise with `item` appended. */
export function toggleItem<Item>(selection: readonly Item[], item: Item): Item[] {
  return selection.includes(item)
    ? selection.filter((selectedItem) => selectedItem !== item)
    : [...selection, item];
}
