/** The entries of a list field, each with a way to take it out, and a way to add one. */
export default function entriesOf(list) {
  return {
    add: (entry) => list.set([...list.value, entry]),
    entries: list.value.map((value, index) => ({
      field: list.at(index),
      number: index + 1,
      remove: () => list.set(list.value.filter((_, at) => at !== index)),
    })),
  };
}
