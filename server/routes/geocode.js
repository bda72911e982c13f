import { siteSchema } from "../../rules/index.js";
import { geocode } from "../services/geocoding/index.js";

export async function geocodeRoutes(app) {
  app.post(
    "/geocode",
    {
      config: { access: "office" },
      schema: { body: siteSchema.pick({ address: true }) },
    },
    ({ caller, body }) => geocode(app.context, caller, body),
  );
}
