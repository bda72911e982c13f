/** Most desktop browsers have no share sheet, so the text goes to the clipboard. */
export async function shareText(message) {
  await navigator.clipboard.writeText(message);
  return { copied: true };
}
