// The file that the browser's SQLite writes to: its pages, in IndexedDB.
// A commit is one IndexedDB transaction, so it is stored whole or not at all.
// The library's own store waits for each page in turn, and after one failed
// write it refuses every later one.
import { FacadeVFS } from "@journeyapps/wa-sqlite/src/FacadeVFS.js";
import * as VFS from "@journeyapps/wa-sqlite/src/VFS.js";
import { promisifyRequest } from "idb-keyval";

export const PAGE_BYTES = 4096;

const PAGES = "pages";
// A name holds two uuids, which the default of 64 has no room for.
const LONGEST_PATH = 128;

const pagesIn = (idb, ...mode) =>
  idb.transaction(PAGES, ...mode).objectStore(PAGES);

/** It holds one file, so the journal and temporary tables must be in memory. */
class PageStore extends FacadeVFS {
  mxPathname = LONGEST_PATH;
  unsaved = new Map();

  constructor(name, module, idb, size) {
    super(name, module);
    Object.assign(this, { idb, size, savedSize: size });
  }

  jOpen(path, file, flags, grantedFlags) {
    if (!(flags & VFS.SQLITE_OPEN_MAIN_DB)) return VFS.SQLITE_CANTOPEN;
    grantedFlags.setInt32(0, flags, true);
    return VFS.SQLITE_OK;
  }

  jAccess(path, flags, exists) {
    exists.setInt32(0, 0, true);
    return VFS.SQLITE_OK;
  }

  jFileSize(file, size) {
    size.setBigInt64(0, BigInt(this.size), true);
    return VFS.SQLITE_OK;
  }

  async jRead(file, bytes, offset) {
    const within = offset % PAGE_BYTES;
    const start = offset - within;
    try {
      const page =
        this.unsaved.get(start) ??
        (await promisifyRequest(pagesIn(this.idb).get(start)));
      if (!page) return super.jRead(file, bytes, offset);
      bytes.set(page.subarray(within, within + bytes.length));
      return VFS.SQLITE_OK;
    } catch {
      return VFS.SQLITE_IOERR_READ;
    }
  }

  jWrite(file, bytes, offset) {
    if (bytes.length !== PAGE_BYTES) return VFS.SQLITE_IOERR_WRITE;
    this.unsaved.set(offset, bytes.slice());
    this.size = Math.max(this.size, offset + PAGE_BYTES);
    return VFS.SQLITE_OK;
  }

  jTruncate(file, size) {
    this.size = size;
    for (const offset of this.unsaved.keys()) {
      if (offset >= size) this.unsaved.delete(offset);
    }
    return VFS.SQLITE_OK;
  }

  // Not on a sync, since a rollback syncs too, and must work with the disk full.
  async jFileControl(file, signal) {
    if (signal !== VFS.SQLITE_FCNTL_COMMIT_PHASETWO) return VFS.SQLITE_NOTFOUND;
    try {
      await this.save();
      this.savedSize = this.size;
      return VFS.SQLITE_OK;
    } catch {
      this.size = this.savedSize;
      return VFS.SQLITE_IOERR_FSYNC;
    } finally {
      this.unsaved.clear();
    }
  }

  save() {
    const pages = pagesIn(this.idb, "readwrite", { durability: "strict" });
    const { transaction } = pages;
    try {
      for (const [offset, page] of this.unsaved) pages.put(page, offset);
      if (this.size < this.savedSize) {
        pages.delete(IDBKeyRange.lowerBound(this.size));
      }
      transaction.commit();
    } catch {
      // Left alone, it would store the pages that came before the failure.
      transaction.abort();
    }
    return promisifyRequest(transaction);
  }

  close() {
    this.idb.close();
  }
}

/** A wa-sqlite file system called `name`, kept in the IndexedDB database `idbName`. */
export async function openPageStore(name, module, idbName) {
  const opening = indexedDB.open(idbName);
  opening.onupgradeneeded = () => opening.result.createObjectStore(PAGES);
  const idb = await promisifyRequest(opening);
  const last = await promisifyRequest(pagesIn(idb).openKeyCursor(null, "prev"));
  return new PageStore(name, module, idb, last ? last.key + PAGE_BYTES : 0);
}
