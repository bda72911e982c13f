// Reads the environment once, at start. docs/server.md lists the settings.
import { createPrivateKey } from "node:crypto";
import { readFileSync } from "node:fs";
import { isIPv4 } from "node:net";
import { createSecureContext } from "node:tls";
import { z } from "zod";
import { describeIssues } from "../rules/fields.js";
import { StartupError } from "./errors.js";

export const isLoopback = (host) =>
  ["localhost", "::1", "[::1]"].includes(host.toLowerCase()) ||
  (isIPv4(host) && host.startsWith("127."));

const optional = z.string().optional();

const wholeNumber = (min, max) =>
  z.coerce
    .number(`Expected a whole number from ${min} to ${max}`)
    .int()
    .min(min)
    .max(max);

const httpsUrl = z
  .url({ protocol: /^https$/, error: "Expected an https address" })
  .optional();

const listOf = (item) =>
  z
    .string()
    .transform((list) => list.split(",").map((entry) => entry.trim()))
    .pipe(z.array(item))
    .optional();

const fileAs = (what, read = (bytes) => bytes) =>
  z
    .string()
    .transform((path, context) => {
      try {
        return read(readFileSync(path));
      } catch (error) {
        context.addIssue(`Cannot read ${what} from ${path} (${error.code})`);
      }
    })
    .optional();

const isPlainOrigin = (url) =>
  url.href === `${url.origin}/` &&
  (url.protocol === "https:" || isLoopback(url.hostname));

const common = z.object({
  PORT: wholeNumber(0, 65535).default(3000),
  DATA_DIR: optional,
  LOG_LEVEL: z
    .string()
    .toLowerCase()
    .pipe(z.enum(["silent", "error", "warn", "info"]))
    .optional(),
});

const storage = z.object({
  DATA_DIR: z.string().default("data/server"),
  DATABASE_URL: z
    .url({
      protocol: /^postgres(ql)?$/,
      error:
        "Expected a postgres:// address, with any # / ? in its password percent-encoded",
    })
    .optional(),
});

const real = common.extend({
  HOST: z.string().default("127.0.0.1"),
  PUBLIC_URL: z
    .url("Expected an address that starts with https://")
    .transform((url) => new URL(url))
    .refine(isPlainOrigin, "Expected an https address with no path")
    .optional(),
  TLS_CERT_FILE: fileAs("a certificate"),
  TLS_KEY_FILE: fileAs("a key"),
  TLS_PROXY: listOf(
    z.union(
      [z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()],
      "Expected the proxy's IP address or range",
    ),
  ),
  REQUESTS_PER_MINUTE: wholeNumber(1, 1e9).default(1200),
  RETURN_ADDRESSES: listOf(z.url().regex(/^[^?#]+$/, "Leave out ? and #")),
  GOOGLE_CLIENT_ID: optional,
  GOOGLE_CLIENT_SECRET: optional,
  APPLE_CLIENT_ID: optional,
  APPLE_TEAM_ID: optional,
  APPLE_KEY_ID: optional,
  APPLE_KEY_FILE: fileAs("a private key", createPrivateKey).refine(
    (key) => !key || key.asymmetricKeyDetails.namedCurve === "prime256v1",
    "Expected the .p8 key that Apple issues",
  ),
  IOS_APP_ID: optional,
  ANDROID_PACKAGE: optional,
  ANDROID_CERT_SHA256: listOf(z.string()),
  IOS_APP_URL: httpsUrl,
  ANDROID_APP_URL: httpsUrl,
  OPERATOR_NAME: optional,
  OPERATOR_CONTACT: optional,
});

const SET_TOGETHER = [
  ["TLS_CERT_FILE", "TLS_KEY_FILE"],
  ["GOOGLE_CLIENT_ID", "GOOGLE_CLIENT_SECRET"],
  ["APPLE_CLIENT_ID", "APPLE_TEAM_ID", "APPLE_KEY_ID", "APPLE_KEY_FILE"],
  ["ANDROID_PACKAGE", "ANDROID_CERT_SHA256"],
];

function* problemsOf(env) {
  for (const names of SET_TOGETHER) {
    const given = names.find((name) => env[name]);
    const missing = names.filter((name) => !env[name]);
    if (given && missing.length > 0) {
      yield `${given} also needs ${missing.join(", ")}.`;
    }
  }
  if ((env.GOOGLE_CLIENT_ID || env.APPLE_CLIENT_ID) && !env.PUBLIC_URL) {
    yield "Sign-in needs PUBLIC_URL, the address that providers return to.";
  }
  try {
    createSecureContext({ cert: env.TLS_CERT_FILE, key: env.TLS_KEY_FILE });
  } catch (error) {
    yield `TLS_CERT_FILE and TLS_KEY_FILE are not a PEM certificate and its key (${error.code}).`;
  }
  if (!isLoopback(env.HOST) && !env.TLS_CERT_FILE && !env.TLS_PROXY) {
    yield `HOST ${env.HOST} would carry customers' data unencrypted. Set TLS_CERT_FILE and TLS_KEY_FILE, or set TLS_PROXY to the address of the proxy that serves https.`;
  }
}

/** An empty variable counts as unset, as it does in most deployment files. */
function parse(schema, environment) {
  const { data, error } = schema.safeParse(
    Object.fromEntries(
      Object.entries(environment)
        .map(([name, value]) => [name, value?.trim()])
        .filter(([, value]) => value),
    ),
  );
  if (error) throw new StartupError(describeIssues(error.issues));
  return data;
}

/** The demo reads so little that nothing real can be switched on in it. */
export function readDemoSettings(environment) {
  const env = parse(common, environment);
  return {
    kind: "demo",
    host: "127.0.0.1",
    port: env.PORT,
    dataDir: env.DATA_DIR ?? "data/demo",
    logLevel: env.LOG_LEVEL ?? "warn",
    requestsPerMinute: 1_000_000,
    hasBrowserApp: true,
  };
}

/** All that a command needs if it only opens the database. */
export function readStorageSettings(environment) {
  const env = parse(storage, environment);
  return { dataDir: env.DATA_DIR, databaseUrl: env.DATABASE_URL };
}

export function readSettings(environment) {
  const env = parse(real, environment);
  const problems = [...problemsOf(env)];
  if (problems.length > 0) throw new StartupError(problems.join("\n"));
  return {
    kind: "real",
    host: env.HOST,
    port: env.PORT,
    ...readStorageSettings(environment),
    logLevel: env.LOG_LEVEL ?? "info",
    publicUrl: env.PUBLIC_URL?.origin,
    tls: env.TLS_CERT_FILE && {
      cert: env.TLS_CERT_FILE,
      key: env.TLS_KEY_FILE,
    },
    trustedProxies: env.TLS_PROXY,
    requestsPerMinute: env.REQUESTS_PER_MINUTE,
    returnAddresses: env.RETURN_ADDRESSES,
    google: env.GOOGLE_CLIENT_ID && {
      clientId: env.GOOGLE_CLIENT_ID,
      clientSecret: env.GOOGLE_CLIENT_SECRET,
    },
    apple: env.APPLE_CLIENT_ID && {
      clientId: env.APPLE_CLIENT_ID,
      teamId: env.APPLE_TEAM_ID,
      keyId: env.APPLE_KEY_ID,
      privateKey: env.APPLE_KEY_FILE,
    },
    iosAppId: env.IOS_APP_ID,
    androidApp: env.ANDROID_PACKAGE && {
      packageName: env.ANDROID_PACKAGE,
      fingerprints: env.ANDROID_CERT_SHA256,
    },
    appUrls: [
      { phone: "iPhone", url: env.IOS_APP_URL },
      { phone: "Android", url: env.ANDROID_APP_URL },
    ].filter(({ url }) => url),
    operatorName: env.OPERATOR_NAME,
    operatorContact: env.OPERATOR_CONTACT,
  };
}
