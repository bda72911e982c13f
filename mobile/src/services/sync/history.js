import { noteRestore } from "../database/restore.js";

export const isRestored = (error) => error.code === "server_restored";

/** Makes `call(params)`, which a server that has lost what it once said refuses. */
export async function withHistory({ db }, seen, call) {
  try {
    return await call({ seen: seen.join(",") });
  } catch (error) {
    if (isRestored(error)) await db.write(noteRestore, { seen });
    throw error;
  }
}
