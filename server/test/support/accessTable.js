// Who may use each route and send each kind of outbox item. access.test.js
// tries every row as every person, and fails when a route has no row.
import { randomUUID } from "node:crypto";
import { answer, FIVE_STEPS, item, photo, start } from "./work.js";

export const JPEG = [
  Buffer.from("ffd8ffe000", "hex"),
  { "content-type": "image/jpeg" },
];

// `worker` holds the job and `colleague` does not. `removed` was a dispatcher,
// and `rival` owns another company.
const OFFICE = ["dispatcher", "owner"];
const JOB_HOLDERS = ["worker", ...OFFICE];
const JOBLESS = ["unjoined", "removed"];
export const SIGNED_IN = [...JOBLESS, "rival", "colleague", ...JOB_HOLDERS];

/** Routes that act on the caller's own company let the rival act on theirs. */
const ANY_OFFICE = ["rival", ...OFFICE];

/** These need no session. Their own tests cover what they refuse. */
export const PUBLIC_ROUTES = [
  "GET /health",
  "GET /docs/",
  "GET /docs/json",
  "GET /docs/yaml",
  "GET /docs/static/*",
  "GET /docs/static/index.html",
  "GET /docs/static/swagger-initializer.js",
  "GET /privacy",
  "GET /typeface.woff2",
  "GET /join/:code",
  "GET /signed-in",
  "GET /.well-known/apple-app-site-association",
  "GET /.well-known/assetlinks.json",
  "GET /auth/providers",
  "GET /auth/:provider/start",
  "GET /auth/:provider/callback",
  "POST /auth/:provider/callback",
  "POST /auth/token",
  "POST /auth/apple",
  "POST /auth/google",
  "POST /auth/refresh",
  "GET /delete-account",
  "GET /delete-account/with/:provider",
  "GET /delete-account/confirm",
  "POST /delete-account",
  "POST /local-provider/token",
  "GET /local-provider/:provider/authorize",
  "POST /local-provider/:provider/authorize",
];

/** For a row whose success would spoil the company for the rows after it. */
const ONCE = { spoils: true };

/**
 * route: [who is allowed, (company) => [path, body, headers], options]. With no
 * function, the route's own path is sent with no body.
 */
export const ROUTES = {
  "GET /me": [SIGNED_IN],
  "PATCH /me": [SIGNED_IN, () => ["/me", { displayName: "New Name" }]],
  "POST /me/delete-request": [SIGNED_IN, undefined, ONCE],
  "POST /auth/sign-out": [SIGNED_IN, undefined, ONCE],

  "POST /workspaces": [JOBLESS, () => ["/workspaces", { name: "New" }], ONCE],
  // The code was made before `removed` was removed.
  "POST /workspaces/preview": [
    SIGNED_IN.filter((who) => who !== "removed"),
    ({ code }) => ["/workspaces/preview", { code }],
  ],
  "POST /workspaces/join": [
    ["unjoined", "colleague", ...JOB_HOLDERS],
    ({ code }) => ["/workspaces/join", { code }],
    ONCE,
  ],
  "POST /workspaces/leave": [
    [...JOBLESS, "colleague", "worker", "dispatcher"],
    undefined,
    ONCE,
  ],
  "POST /workspaces/hand-over": [
    ["owner"],
    ({ worker }) => ["/workspaces/hand-over", { userId: worker.user.id }],
    ONCE,
  ],
  "POST /workspaces/close": [["rival", "owner"], undefined, ONCE],

  "GET /members": [ANY_OFFICE],
  "PATCH /members/:userId": [
    ["owner"],
    ({ worker }) => [`/members/${worker.user.id}`, { role: "dispatcher" }],
    ONCE,
  ],
  "DELETE /members/:userId": [
    OFFICE,
    ({ worker }) => [`/members/${worker.user.id}`],
    ONCE,
  ],
  "GET /invite-codes": [ANY_OFFICE],
  "POST /invite-codes": [ANY_OFFICE],
  "DELETE /invite-codes/:code": [
    OFFICE,
    ({ code }) => [`/invite-codes/${code}`],
    ONCE,
  ],

  "GET /sync/pull": [SIGNED_IN],
  "POST /sync/push": [
    ["removed", "colleague", ...JOB_HOLDERS],
    ({ workspace }) => ["/sync/push", { workspaceId: workspace.id, items: [] }],
  ],
  "POST /geocode": [ANY_OFFICE, () => ["/geocode", { address: "9 Quail Run" }]],
  "GET /jobs/:id": [OFFICE, ({ job }) => [`/jobs/${job.id}`]],
  "PUT /templates/:id": [
    OFFICE,
    ({ job }) => [`/templates/${job.templateId}`, FIVE_STEPS],
  ],
  "GET /sites/:siteId/log": [OFFICE, ({ job }) => [`/sites/${job.siteId}/log`]],
  "GET /visits/unreviewed": [
    ANY_OFFICE,
    ({ job }) => [`/visits/unreviewed?today=${job.date}`],
  ],
  "GET /exports/readings.csv": [
    ANY_OFFICE,
    ({ job }) => [`/exports/readings.csv?from=${job.date}&to=${job.date}`],
  ],
  "GET /photos/:id": [JOB_HOLDERS, ({ photoId }) => [`/photos/${photoId}`]],
  "POST /photos/:id": [
    ["worker"],
    ({ photoId }) => [`/photos/${photoId}`, ...JPEG],
  ],
};

const removal = (entity, id) => item(entity, id, {}, "delete");

/** "entity op" or "entity op: note": [who is allowed, (company) => item, options] */
export const OUTBOX_ITEMS = {
  "customer upsert": [
    OFFICE,
    ({ job }) => item("customer", job.site.customerId, { phone: "555-0100" }),
  ],
  "customer delete": [
    OFFICE,
    ({ job }) => removal("customer", job.site.customerId),
    ONCE,
  ],
  "site upsert": [
    OFFICE,
    ({ job }) => item("site", job.siteId, { accessNotes: "Side gate" }),
  ],
  "site delete": [OFFICE, ({ job }) => removal("site", job.siteId), ONCE],
  "sitePart upsert": [
    JOB_HOLDERS,
    ({ job: { siteId } }) =>
      item("sitePart", randomUUID(), { siteId, kind: "Pool", name: "Spa" }),
  ],
  "siteFact upsert": [
    OFFICE,
    ({ job: { siteId } }) =>
      item("siteFact", randomUUID(), {
        siteId,
        key: "volume",
        type: "reading",
        unit: "gal",
        value: 15000,
      }),
  ],
  "template upsert": [
    OFFICE,
    ({ job }) => item("template", job.templateId, FIVE_STEPS),
  ],
  "template delete": [
    OFFICE,
    ({ job }) => removal("template", job.templateId),
    ONCE,
  ],
  "job upsert: its status": [JOB_HOLDERS, ({ job }) => start(job)],
  "job upsert: its assignee": [
    OFFICE,
    ({ job, colleague }) =>
      item("job", job.id, { assigneeId: colleague.user.id }),
    ONCE,
  ],
  "job delete": [OFFICE, ({ job }) => removal("job", job.id), ONCE],
  "visit upsert": [
    OFFICE,
    ({ visitId }) => item("visit", visitId, { reviewedAt: null }),
  ],
  "stepResult upsert": [
    JOB_HOLDERS,
    ({ job }) => answer(job, "pH", { numberValue: 7.4 }),
  ],
  "stepResult delete": [
    ["worker"],
    ({ resultId }) => removal("stepResult", resultId),
    ONCE,
  ],
  "photo upsert": [JOB_HOLDERS, ({ job }) => photo(job, "After photo")],
  "photo delete": [
    ["worker"],
    ({ photoId }) => removal("photo", photoId),
    ONCE,
  ],
};
