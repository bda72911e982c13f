import { readFileSync } from "node:fs";
import { APP_SCHEME, SIGNED_IN_PATH } from "../../rules/accounts.js";
import { isInviteCode, readInviteCode } from "../../rules/invites.js";
import { refusal } from "../errors.js";
import { pages } from "../plugins/pages.js";

const typeface = readFileSync(
  new URL(
    import.meta
      .resolve("@fontsource-variable/atkinson-hyperlegible-next/files/atkinson-hyperlegible-next-latin-wght-normal.woff2"),
  ),
);

/** The files by which iOS and Android let the app open this server's links. */
function vouchForApps(app, { iosAppId, androidApp }) {
  if (iosAppId) {
    const components = [{ "/": "/join/*" }, { "/": `/${SIGNED_IN_PATH}` }];
    app.get("/.well-known/apple-app-site-association", async () => ({
      applinks: { details: [{ appIDs: [iosAppId], components }] },
      webcredentials: { apps: [iosAppId] },
    }));
  }
  if (androidApp) {
    app.get("/.well-known/assetlinks.json", async () => [
      {
        relation: ["delegate_permission/common.handle_all_urls"],
        target: {
          namespace: "android_app",
          package_name: androidApp.packageName,
          sha256_cert_fingerprints: androidApp.fingerprints,
        },
      },
    ]);
  }
}

export async function publicPages(app) {
  const { settings } = app.context;
  await app.register(pages);
  vouchForApps(app, settings);

  app.get("/typeface.woff2", (request, reply) =>
    reply
      .type("font/woff2")
      .header("cache-control", "max-age=604800")
      .send(typeface),
  );

  app.get("/privacy", (request, reply) =>
    reply.page("privacy", {
      title: "Privacy",
      operatorName: settings.operatorName,
      operatorContact: settings.operatorContact,
    }),
  );

  // Where the browser app is served, these links open that instead.
  if (settings.hasBrowserApp) return;

  app.get(`/${SIGNED_IN_PATH}`, (request, reply) =>
    reply.page("notice", {
      title: "The app didn't open",
      message:
        "Go back to the app and sign in again. If you end up here again, tell whoever runs this server that its links are not verified.",
    }),
  );

  // The code is not looked up, or this page would answer guesses without limit.
  app.get("/join/:code", async ({ params }, reply) => {
    const code = readInviteCode(params.code);
    if (!isInviteCode(code)) throw refusal("code_not_valid");
    return reply.page("invite", {
      title: "Join your crew",
      code,
      appLink: `${APP_SCHEME}://join/${code}`,
      stores: settings.appUrls,
    });
  });
}
