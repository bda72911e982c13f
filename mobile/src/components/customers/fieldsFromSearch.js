/** What was searched for and not found, in the new customer's field that it fits. */
export function fieldsFromSearch(searched = "") {
  const text = searched.trim();
  if (/^[\d\s()+.-]{7,}$/.test(text)) return { phone: text };
  return /^\d/.test(text) ? { address: text } : { name: text };
}
