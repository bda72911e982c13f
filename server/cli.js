#!/usr/bin/env node
import { program } from "commander";
import { StartupError } from "./errors.js";
import { manifest } from "./manifest.js";

// Loaded on demand, so that the demo's code is never in a real server.
const run =
  (name) =>
  async (...input) =>
    (await import(`./commands/${name}.js`))[name](...input);

program
  .name("field-service")
  .description(manifest.description)
  .version(manifest.version)
  .showHelpAfterError();

program
  .command("demo")
  .description("try the app in a browser, with a sample company")
  .addHelpText(
    "after",
    `
Settings, from the environment:
  PORT      3000 by default. The demo listens on 127.0.0.1 only
  DATA_DIR  data/demo by default`,
  )
  .action(run("demo"));

program
  .command("serve")
  .description("run the server for real use")
  .addHelpText(
    "after",
    `
Settings, from the environment (docs/server.md has them all):
  HOST, PORT    127.0.0.1 and 3000 by default
  DATA_DIR      the SQLite database's folder, data/server by default
  DATABASE_URL  a PostgreSQL database to use instead
  PUBLIC_URL    the https address that phones use
  TLS_CERT_FILE and TLS_KEY_FILE, or TLS_PROXY
                needed to listen beyond loopback
  GOOGLE_CLIENT_ID, GOOGLE_CLIENT_SECRET
  APPLE_CLIENT_ID, APPLE_TEAM_ID, APPLE_KEY_ID, APPLE_KEY_FILE`,
  )
  .action(run("serve"));

program
  .command("backup")
  .description("copy the whole database, photos included, to one file")
  .argument("[path]", "a new file, or a folder to put a dated file in", ".")
  .addHelpText(
    "after",
    `
It uses the server's DATA_DIR or DATABASE_URL, and can run while the server
does. It never overwrites a file.`,
  )
  .action(run("backup"));

program
  .command("restore")
  .description("put a backup into the database, and sign everyone out")
  .argument("<file>", "a file that backup made, from SQLite or PostgreSQL")
  .option("--replace", "replace a database that holds data")
  .option("--remove <id...>", "people who have left since the backup")
  .option("--erase <id...>", "people who have asked to be deleted since")
  .addHelpText(
    "after",
    `
Stop the server first. It uses the server's DATA_DIR or DATABASE_URL, and
lists the members with their ids. Phones send back the work that the backup
lacks. See docs/server.md.`,
  )
  .action(run("restore"));

program
  .command("import-addresses")
  .description("fill the address table that gives sites their pins")
  .argument("<file>", "OpenAddresses CSV or line-delimited GeoJSON, or its .gz")
  .option("--replace", "drop the addresses that were imported before")
  .addHelpText(
    "after",
    `
It uses the server's DATA_DIR or DATABASE_URL, and can run while the server
does. Importing a file again adds nothing. See docs/geocoding.md.`,
  )
  .action(run("importAddresses"));

try {
  await program.parseAsync();
} catch (error) {
  if (!(error instanceof StartupError)) throw error;
  console.error(error.message);
  process.exit(1);
}
