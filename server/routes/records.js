import { pipeline } from "node:stream";
import { stringify } from "csv-stringify";
import { z } from "zod";
import {
  day,
  EXPORT_COLUMNS,
  exportFileName,
  exportRangeSchema,
  LIMITS,
  uuid,
} from "../../rules/index.js";
import { exportAnswers } from "../services/records/export.js";
import { showSiteLog } from "../services/records/siteLog.js";
import { listOlderUnreviewed } from "../services/records/unreviewed.js";

const config = { access: "office" };

const FOR_SPREADSHEETS = {
  columns: EXPORT_COLUMNS,
  header: true,
  // Without it, Excel does not read the file as UTF-8.
  bom: true,
  record_delimiter: "windows",
  escape_formulas: true,
  // Some spreadsheets also split on these, which could start a cell with "=".
  quoted_match: /[;\t\r\n]/,
};

export async function recordRoutes(app) {
  const { context } = app;

  app.get(
    "/sites/:siteId/log",
    {
      config,
      schema: {
        params: z.object({ siteId: uuid }),
        querystring: z.object({ before: uuid.optional() }),
      },
    },
    ({ caller, params, query }) =>
      showSiteLog(context, caller, { ...params, ...query }),
  );

  app.get(
    "/visits/unreviewed",
    { config, schema: { querystring: z.object({ today: day }) } },
    ({ caller, query }) => listOlderUnreviewed(context, caller, query),
  );

  app.get(
    "/exports/readings.csv",
    { config, schema: { querystring: exportRangeSchema(LIMITS.exportDays) } },
    ({ caller, query }, reply) => {
      const rows = exportAnswers(context, caller, query);
      const fileName = exportFileName(query);
      return (
        reply
          .type("text/csv; charset=utf-8")
          .header("content-disposition", `attachment; filename="${fileName}"`)
          // A failure destroys the stream, which Fastify logs and ends the reply on.
          .send(pipeline(rows, stringify(FOR_SPREADSHEETS), () => {}))
      );
    },
  );
}
