import { APP_SCHEME, SIGNED_IN_PATH } from "../../rules/accounts.js";
import { isInviteCode, readInviteCode } from "../../rules/invites.js";
import { refusal } from "../errors.js";
import { pages } from "../plugins/pages.js";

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

  app.get("/privacy", (request, reply) =>
    reply.page("privacy", {
      title: "Privacy",
      operatorName: settings.operatorName,
      operatorContact: settings.operatorContact,
    }),
  );

  // Where the browser app is served, an invite link opens that instead.
  if (settings.hasBrowserApp) return;

  // The code is not looked up, or this page would answer guesses without limit.
  app.get("/join/:code", async ({ params }, reply) => {
    const code = readInviteCode(params.code);
    if (!isInviteCode(code)) throw refusal("code_not_valid");
    return reply.page("invite", {
      title: "Join your crew",
      code,
      appLink: `${APP_SCHEME}://join/${code}`,
    });
  });
}
