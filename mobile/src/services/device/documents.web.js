// A browser saves a file where a phone would share it.

const SAVING_TIME_MS = 60_000;

function save(name, type, content) {
  const href = URL.createObjectURL(new Blob([content], { type }));
  Object.assign(document.createElement("a"), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), SAVING_TIME_MS);
}

export const removeSharedFiles = () => {};

export const shareCsv = async ({ name, bytes }) =>
  save(name, "text/csv", bytes);

export const sharePage = async ({ title, html }) =>
  save(`${title}.html`, "text/html", html);

/** expo-print would print the app's own screen here. */
export async function printPage({ html }) {
  const frame = Object.assign(document.createElement("iframe"), {
    srcdoc: html,
  });
  frame.style.cssText = "position: fixed; width: 0; height: 0; border: 0";
  await new Promise((resolve) => {
    frame.onload = resolve;
    document.body.append(frame);
  });
  frame.contentWindow.onafterprint = () => setTimeout(() => frame.remove());
  frame.contentWindow.print();
}
