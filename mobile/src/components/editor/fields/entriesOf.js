/** The entries of a list field, each with ways to move it and take it out, and a way to add one. */
export default function entriesOf(list) {
  const without = (index) => list.value.filter((_, at) => at !== index);
  return {
    add: (entry) => list.set([...list.value, entry]),
    entries: list.value.map((value, index) => ({
      field: list.at(index),
      number: index + 1,
      remove: () => list.set(without(index)),
      moveUp() {
        const moved = without(index);
        moved.splice(index - 1, 0, value);
        list.set(moved);
      },
    })),
  };
}
