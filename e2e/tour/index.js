// The way to every screen, sheet and dialog of the app, by tapping.
import fastifyPlugin from "fastify-plugin";
import {
  prepareSampleCompany,
  SAMPLE_PEOPLE,
} from "../../server/demo/sampleCompany.js";
import { startApp } from "../support/app.js";
import { spoilNotes } from "../support/spoilNotes.js";
import { guideOn } from "./guide.js";
import checklist from "./legs/checklist.js";
import editor from "./legs/editor.js";
import newcomer from "./legs/newcomer.js";
import office from "./legs/office.js";
import route from "./legs/route.js";

export const LEGS = { newcomer, route, checklist, office, editor };

/**
 * Walks one leg on a phone and a sample company of its own, and calls
 * `visit({name, phone, ms})` in each state once that has come to rest. `ms` runs
 * from the state's last tap until it showed. `phoneOptions` are `openPhone`'s.
 */
export const takeLeg = (leg, ...rest) => takeTour(LEGS[leg], ...rest);

/** The same for any function that is written as a leg. */
export async function takeTour(walk, visit, phoneOptions) {
  const guards = [fastifyPlugin(prepareSampleCompany), spoilNotes];
  const app = await startApp(null, { guards });
  const sample = (role) => {
    const { name, subject } = SAMPLE_PEOPLE.find((each) => each.role === role);
    return app.server.signIn(name, { subject });
  };
  try {
    const phone = await app.openPhone(null, phoneOptions);
    await walk({ app, phone, sample, ...guideOn(phone, visit) });
  } finally {
    await app.close();
  }
}
