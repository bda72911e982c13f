// A database as an operator has it, for tests that run the real commands.
import assert from "node:assert/strict";
import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { openStorage } from "../../commands/storage.js";
import { userFor } from "../../services/identity.js";
import { describeAccount } from "../../services/profile.js";
import { startSession } from "../../services/sessions.js";
import { readSettings } from "../../settings.js";
import { send, verbs } from "./client.js";
import { runCommand } from "./command.js";
import { createPostgresDatabase, isOnPostgres } from "./database.js";

export async function createInstallation(
  t,
  { onPostgres = isOnPostgres } = {},
) {
  const DATA_DIR = mkdtempSync(join(tmpdir(), "field-service-"));
  const postgres = onPostgres ? await createPostgresDatabase() : null;
  const env = { DATA_DIR, DATABASE_URL: postgres?.url };
  const open = () => openStorage(readSettings(env));
  const context = { db: await open(), providers: {}, now: () => new Date() };
  t.after(async () => {
    await installation.stop?.();
    await context.db.destroy();
    await postgres?.drop();
    rmSync(DATA_DIR, { recursive: true });
  });

  const installation = {
    env,
    get db() {
      return context.db;
    },
    context,
    /** Adds what `runCommand` gives to the installation. */
    async serve(settings) {
      const server = await runCommand(t, "serve", { ...env, ...settings });
      assert.ok(server.url, server.output);
      Object.assign(installation, server);
    },
    /** Runs a command to its end, and gives what it printed. */
    async run(words, exitsWith = 0) {
      const { exitCode, output } = await runCommand(t, words, env);
      assert.equal(exitCode, exitsWith, output);
      return output;
    },
    /** Closes the test's own connection meanwhile, which would pass for a server's. */
    async restore(words, exitsWith) {
      await context.db.destroy();
      const output = await installation.run(["restore", ...words], exitsWith);
      context.db = await open();
      return output;
    },
    /** A real server believes only Apple and Google, so this starts from their yes. */
    async signIn(name, { subject = name } = {}) {
      const userId = await userFor(context, {
        provider: "google",
        subject,
        name,
      });
      const session = await startSession(context, userId);
      const { token } = session;
      return {
        ...session,
        ...(await describeAccount(context, { userId })),
        ...verbs((path, request) =>
          send(installation.url + path, { ...request, token }),
        ),
      };
    },
  };
  return installation;
}

/** The same person, in a new session. */
export async function signInAgain(installation, { user }) {
  const { subject } = await installation.db
    .selectFrom("identities")
    .select("subject")
    .where("userId", "=", user.id)
    .executeTakeFirstOrThrow();
  return installation.signIn(user.displayName, { subject });
}
