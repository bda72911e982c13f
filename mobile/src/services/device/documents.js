// Hands a page or a file to the system's print and share sheets.
import { Directory, File, Paths } from "expo-file-system";
import * as Print from "expo-print";
import * as Sharing from "expo-sharing";

// On Android the sheet can close before the chosen app has read the file.
const READING_TIME_MS = 60_000;

// iOS takes no margins from the page's own styles.
const margins = { top: 42, right: 42, bottom: 42, left: 42 };

const sharedFolder = () => new Directory(Paths.cache, "shared");

function remove(fileOrFolder) {
  if (fileOrFolder.exists) fileOrFolder.delete();
}

/** These files are not encrypted, so none may outlast a killed app. */
export const removeSharedFiles = () => remove(sharedFolder());

async function share(name, type, fill) {
  const folder = new Directory(sharedFolder(), String(Date.now()));
  folder.create({ intermediates: true });
  try {
    const file = new File(folder, name);
    await fill(file);
    await Sharing.shareAsync(file.uri, type);
  } finally {
    setTimeout(() => remove(folder), READING_TIME_MS);
  }
}

export const shareCsv = ({ name, bytes }) =>
  share(
    name,
    { mimeType: "text/csv", UTI: "public.comma-separated-values-text" },
    (file) => file.write(bytes),
  );

export const sharePage = ({ title, html }) =>
  share(
    `${title}.pdf`,
    { mimeType: "application/pdf", UTI: "com.adobe.pdf" },
    async (file) => {
      const { uri } = await Print.printToFileAsync({ html, margins });
      await new File(uri).move(file);
    },
  );

export async function printPage({ html }) {
  try {
    await Print.printAsync({ html, margins });
  } catch (error) {
    // iOS reports a closed print sheet as a failure.
    if (error.code !== "ERR_PRINT_INCOMPLETE") throw error;
  }
}
