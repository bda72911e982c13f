// A throw-away PostgreSQL server for the tests, on a spare loopback port.
import { execFileSync } from "node:child_process";
import { once } from "node:events";
import {
  chownSync,
  existsSync,
  mkdtempSync,
  readdirSync,
  rmSync,
} from "node:fs";
import { createServer } from "node:net";
import { tmpdir } from "node:os";
import { delimiter, join } from "node:path";

// Debian keeps the server's programs off the PATH.
const DEBIAN_VERSIONS = "/usr/lib/postgresql";

/** The folder that holds initdb and pg_ctl, if there is one. */
export function findPostgres() {
  const debian = existsSync(DEBIAN_VERSIONS)
    ? readdirSync(DEBIAN_VERSIONS).map((v) => join(DEBIAN_VERSIONS, v, "bin"))
    : [];
  return [...debian, ...process.env.PATH.split(delimiter)].find((folder) =>
    existsSync(join(folder, "initdb")),
  );
}

async function sparePort() {
  const server = createServer().listen(0, "127.0.0.1");
  await once(server, "listening");
  const { port } = server.address();
  await once(server.close(), "close");
  return port;
}

/** PostgreSQL refuses to run as root. */
function unprivilegedUser() {
  if (process.getuid?.() !== 0) return {};
  const id = (flag) => Number(execFileSync("id", [flag, "nobody"]));
  return { uid: id("-u"), gid: id("-g") };
}

export async function startPostgres() {
  const programs = findPostgres();
  const folder = mkdtempSync(join(tmpdir(), "field-service-postgres-"));
  const user = unprivilegedUser();
  if (user.uid) chownSync(folder, user.uid, user.gid);
  const run = (program, ...args) =>
    execFileSync(join(programs, program), ["-D", folder, ...args], {
      ...user,
      cwd: folder,
      stdio: ["ignore", "ignore", "inherit"],
    });

  const port = await sparePort();
  run("initdb", "-U", "test", "-A", "trust", "-E", "UTF8", "--locale=C", "-N");
  const options = `-p ${port} -h 127.0.0.1 -k '' -c fsync=off`;
  const start = ["-w", "-l", join(folder, "log"), "-o", options];
  run("pg_ctl", "start", ...start);
  return {
    url: `postgres://test@127.0.0.1:${port}/postgres`,
    /** With no checkpoint, so it comes back by replaying its log. */
    crashAndRestart: () =>
      run("pg_ctl", "restart", "-m", "immediate", ...start),
    stop() {
      run("pg_ctl", "stop", "-m", "immediate");
      rmSync(folder, { recursive: true });
    },
  };
}
