import { showRun, tap } from "./support/runner";
import { starters } from "@rules";
import { screen } from "@testing-library/react-native";
import { randomUUID } from "node:crypto";
import { createRun } from "@/stores/run/createRun";
import { createPracticeRun } from "@/stores/run/practiceRun";

const starter = (name) => starters.find(({ slug }) => slug === name).content;

test("spa service opens on adding the spa where only a pool is on file", () => {
  const pool = { id: randomUUID(), kind: "water", name: "Pool" };
  const record = {
    template: starter("pool-spa"),
    basis: { parts: [pool], memory: [] },
    date: "2027-03-10",
  };
  const { item } = createRun({ record, storage: {} }).getState();
  expect(item.suggestedNames).toEqual(["Spa"]);
});

test("a part added as Spa is recorded as one and not asked, and Back corrects it", async () => {
  const run = createPracticeRun(starter("pool-weekly"));
  const { actions } = run.getState();
  const shown = () => run.getState().item;
  const valueOf = (title) =>
    run.getState().evaluation.asked.find((item) => item.title === title).value;
  await actions.addParts(() => ["spa", "Main"]);
  expect(valueOf("Main: Pool or spa?")).toBeNull();
  await actions.next();
  expect(shown().title).toBe("spa: Volume");

  await actions.back();
  const [pool, spa] = shown().step.options;
  expect(shown().value).toEqual([spa.id]);
  await actions.answer({ choices: [pool.id] });
  await actions.back();
  await actions.addParts(() => ["spa"]);
  await actions.next();
  expect(shown().value).toEqual([pool.id]);
});

test("one reason can stand for the rest of a part, and for no other part", async () => {
  const run = createPracticeRun(starter("cleaning"));
  const { actions } = run.getState();
  await actions.addParts(() => ["Restroom", "Lobby"]);
  await actions.next();
  await actions.answer({ boolValue: true }, { movesOn: true });
  await actions.answer({ boolValue: true }, { movesOn: true });
  await actions.cantDo("No access", { forRestOfPart: true });
  const { item, evaluation } = run.getState();
  expect(item.title).toBe("Lobby: Sinks or toilets here?");
  const restroom = evaluation.asked.filter(
    ({ part }) => part?.name === "Restroom",
  );
  expect(restroom.map(({ value, cantDo }) => cantDo ?? value)).toEqual([
    true,
    true,
    ...Array(5).fill("No access"),
  ]);
  expect(evaluation.flags).toHaveLength(5);
});

test("removing a part that was added today asks first once it has answers", async () => {
  const store = createPracticeRun(starter("cleaning"));
  showRun(store);
  for (const name of ["Lobby", "Office", "Next"]) await tap(name);
  await tap("Yes", "radio");
  for (const name of ["Back", "Back", "Remove Office", "Remove Lobby"])
    await tap(name);
  expect(screen.getByText("Remove Lobby?")).toBeOnTheScreen();
  expect(store.getState().item.value).toEqual(["Lobby"]);
});
