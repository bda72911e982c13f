// The ESLint rules that keep imports going one way. docs/architecture.md
// explains the layers.

const ban = (regex, message) => ({ regex, message });

const layers = (...names) =>
  ban(
    `^(@/|(\\.\\./)+)(${names.join("|")})(/|$)`,
    `This layer may not import from ${names.join(", ")}.`,
  );

const serverCode = ban("(^|/)server/", "Only the server imports server code.");
const phoneCode = ban("(^|/)mobile/", "Only the app imports app code.");
const nodeModules = ban("^node:", "This code also runs on a phone.");
const axios = ban("^axios", "Only the HTTP client knows axios.");
const reactAndExpo = ban(
  "^(react|expo|@react|@expo|zustand|@/|@rules)",
  "This code also runs under plain Node.",
);
const sql = ban("^(kysely|pg)$", "SQL belongs in server/queries.");

const onPhone = [serverCode, nodeModules, axios];
const aboveServices = layers("app", "components", "stores", "styles");

const zone = (files, patterns, ignores = []) => ({
  files: [files],
  ignores: ["**/test/**", ...ignores],
  rules: { "no-restricted-imports": ["error", { patterns }] },
});

// A later zone replaces an earlier one for the files that both match.
export const importDirection = [
  zone("rules/**", [serverCode, phoneCode, nodeModules, reactAndExpo]),

  zone("server/**", [phoneCode]),
  zone("server/routes/**", [phoneCode, sql, layers("queries")]),
  zone("server/services/**", [phoneCode, sql, layers("routes")]),
  zone("server/queries/**", [phoneCode, layers("routes", "services")]),

  zone("mobile/src/app/**", [...onPhone, layers("services")]),
  zone("mobile/src/components/**", [
    ...onPhone,
    layers("app", "stores", "services"),
  ]),
  zone("mobile/src/stores/**", [...onPhone, layers("app", "components")]),
  zone("mobile/src/services/**", [...onPhone, aboveServices]),
  zone(
    "mobile/src/services/{database,sync}/**",
    [...onPhone, aboveServices, reactAndExpo],
    ["mobile/src/services/database/drivers/**"],
  ),
  zone("mobile/src/services/http/**", [
    serverCode,
    nodeModules,
    aboveServices,
    reactAndExpo,
  ]),
  zone("mobile/src/{utils,styles}/**", [
    ...onPhone,
    layers("app", "components", "stores", "services"),
  ]),
];
