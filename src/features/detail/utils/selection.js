/** Returns `selectedIds` with `id` added, or removed when it is present. */
export function toggleSelectedId(selectedIds, id) {
  return selectedIds.includes(id)
    ? selectedIds.filter(selectedId => selectedId !== id)
    : [...selectedIds, id];
}
