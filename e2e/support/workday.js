import { describeAnswer, evaluateVisit, starters } from "../../rules/index.js";
import { scheduleJob } from "../../server/test/support/work.js";
import { ok, startApp, startCompany } from "./app.js";
import { checklistOn } from "./checklist.js";

export const starterContent = (name) =>
  starters.find(({ content }) => content.name === name).content;

/** The office's copy of a job, with its first visit's answers in words by title. */
async function officeCopy(company, { id }) {
  const copy = await ok(company.dispatcher.get(`/jobs/${id}`));
  const { jobs, visits = [], templates, results = [], photos = [] } = copy;
  const [visit] = visits;
  const evaluation =
    visit && evaluateVisit({ visit, template: templates[0], results, photos });
  const answers = Object.fromEntries(
    (evaluation?.asked ?? []).map((item) => [item.title, describeAnswer(item)]),
  );
  return { job: jobs[0], visit, results, photos, evaluation, answers };
}

/**
 * A company whose worker has downloaded a route. `stops` are scheduleJob's
 * options, or a function of the company that gives them.
 */
export async function startWorkday(test, stops = [{}], phoneOptions) {
  const app = await startApp(test);
  const company = await startCompany(app.server);
  const planned = Array.isArray(stops) ? stops : await stops(company);
  const jobs = [];
  for (const stop of planned) {
    jobs.push(
      await scheduleJob(company, { routeOrder: jobs.length + 1, ...stop }),
    );
  }
  const phone = await app.openPhone(company.worker, phoneOptions);
  await phone.button("Start").waitFor();

  return {
    app,
    company,
    jobs,
    phone,
    list: checklistOn(phone),
    /** Goes online, waits on Next job until all is sent, and reads the office's copy. */
    async atOffice(job = jobs[0], sender = phone) {
      await sender.goOnline();
      await sender.button("Synced").waitFor();
      return officeCopy(company, job);
    },
  };
}
