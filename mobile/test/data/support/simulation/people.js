// What people do on their phones. Each choice is among things in the order
// they were made, never by id, as ids differ from run to run.
import { dayAfter, isFinished } from "../../../../../rules/index.js";
import { FIVE_STEPS } from "../../../../../server/test/support/work.js";
import * as data from "../../../../src/services/database/index.js";
import { jpeg, png, rowsOf } from "../crew.js";

const position = { lat: 33.4, lng: -112, accuracy: 5 };

async function chooseJob({ dice, made }, phone, isWanted = () => true) {
  const held = await phone.read((tx) => tx.byId("jobs", made.jobs));
  const jobs = made.jobs.map((id) => held.get(id));
  return dice.pick(jobs.filter((job) => job && isWanted(job)));
}

export async function openVisitsOn({ made }, phone) {
  const place = ({ jobId, run }) => made.jobs.indexOf(jobId) * 100 + run;
  return (await phone.read(data.openVisits))
    .map(({ visit }) => visit)
    .sort((a, b) => place(a) - place(b));
}

async function atVisit(world, phone, visitId) {
  const { dice, word } = world;
  const run = (operation, input) => world.ledger.run(phone, operation, input);
  const { template, photos } = await phone.read(data.loadVisit, { visitId });
  const slot = (type) => ({
    visitId,
    stepId: template.steps.find((step) => step.type === type).id,
  });
  const save = (type, answer) =>
    run(data.saveAnswer, { ...slot(type), answer });
  const read = () => save("reading", { numberValue: 7 + dice.below(99) / 100 });
  const photo = () => run(data.addPhoto, { ...slot("photo"), base64: jpeg() });
  async function finish() {
    await save("check", { boolValue: true });
    await read();
    await photo();
    const ink = { base64: png(), signerName: word() };
    await run(data.saveSignature, { ...slot("signature"), ...ink });
    await run(data.completeJob, { visitId });
  }
  const [oldest] = photos.sort((a, b) => (a.takenAt < b.takenAt ? -1 : 1));
  const name = dice.pick(["Spa", "Pond"]);
  await dice.pick([
    read,
    read,
    photo,
    finish,
    finish,
    finish,
    () => save("note", { text: word() }),
    () => run(data.clearAnswer, slot(dice.pick(["reading", "note"]))),
    () => oldest && run(data.deletePhoto, { photoId: oldest.id }),
    () => run(data.attachPosition, { visitId, status: "started", position }),
    () => run(data.addPart, { visitId, kind: "pool", name }),
    () => run(data.skipJob, { visitId, reason: word() }),
  ])();
}

export async function fieldWork(world, phone) {
  const open = world.dice.pick(await openVisitsOn(world, phone));
  if (open && world.dice.chance(85)) return atVisit(world, phone, open.id);
  const job = await chooseJob(
    world,
    phone,
    ({ assigneeId, status }) =>
      ["scheduled", "started"].includes(status) &&
      (phone.isDesk || assigneeId === phone.person.user.id),
  );
  if (!job) return;
  const visit = await world.ledger.run(phone, data.startJob, { jobId: job.id });
  await atVisit(world, phone, visit.id);
}

function deskOf(world, phone) {
  const { dice, made, word } = world;
  const run = (operation, input) => world.ledger.run(phone, operation, input);
  async function held(table) {
    const rows = await rowsOf(phone, table);
    const isHeld = (id) => rows.some((row) => row.id === id && !row.deletedAt);
    return dice.pick(made[table].filter(isHeld));
  }
  const worker = () => dice.pick(world.workers).user.id;
  const add = async (table, operation, input) =>
    made[table].push((await run(operation, input)).id);

  async function addCustomer() {
    await add("customers", data.saveCustomer, { name: word() });
    const customerId = made.customers.at(-1);
    await add("sites", data.saveSite, { customerId, address: word() });
  }
  const content = () => ({ ...FIVE_STEPS, name: word() });
  return {
    run,
    held,
    worker,
    content,
    addCustomer,
    addTemplate: () =>
      add("templates", data.saveTemplate, { content: content() }),
    addJob: async () =>
      add("jobs", data.saveJob, {
        siteId: await held("sites"),
        templateId: await held("templates"),
        assigneeId: worker(),
        date: world.today,
      }),
  };
}

export async function firstPlans(world, phone) {
  const { addCustomer, addTemplate, addJob } = deskOf(world, phone);
  for (const add of [addCustomer, addCustomer, addTemplate]) await add();
  for (let jobs = 0; jobs < 3; jobs++) await addJob();
}

export async function officeWork(world, phone) {
  const { dice, word } = world;
  const { run, held, worker, content, ...adds } = deskOf(world, phone);
  const onRow = (table, operation, fields) => async () => {
    const id = await held(table);
    if (id) await run(operation, { id, ...fields });
  };
  const editJob = (fields) => onRow("jobs", data.saveJob, fields);
  async function reopen() {
    const job = await chooseJob(world, phone, isFinished);
    if (job) await run(data.reopenJob, job);
  }
  async function review() {
    const job = await chooseJob(world, phone, isFinished);
    const visits = job
      ? await phone.read((tx) => tx.list("visits", "WHERE jobId = ?", [job.id]))
      : [];
    const visitId = visits.find(({ isRecord }) => isRecord)?.id;
    if (visitId) await run(data.markReviewed, { visitId });
  }
  const removal = dice.pick([
    onRow("jobs", data.deleteJob),
    onRow("customers", data.deleteCustomer),
    onRow("sites", data.deleteSite),
  ]);
  await dice.pick([
    ...Object.values(adds),
    adds.addJob,
    reopen,
    reopen,
    reopen,
    review,
    removal,
    editJob({ assigneeId: worker() }),
    editJob({ assigneeId: worker() }),
    editJob({ date: dayAfter(world.today, dice.pick([0, 0, 1, -8, 15])) }),
    editJob({ siteId: await held("sites") }),
    editJob({ templateId: await held("templates") }),
    onRow("customers", data.saveCustomer, { notes: word() }),
    onRow("customers", data.saveCustomer, { notes: word(), name: word() }),
    onRow("sites", data.saveSite, { accessNotes: word() }),
    onRow("templates", data.saveTemplate, { content: content() }),
    onRow("templates", data.archiveTemplate, { archived: dice.chance(50) }),
  ])();
}
