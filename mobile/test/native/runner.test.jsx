import { NavigationContainer } from "@react-navigation/native";
import { starters, templateContentSchema } from "@rules";
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { randomUUID } from "node:crypto";
import { BackHandler, Platform } from "react-native";
import Svg from "react-native-svg";
import { useStore } from "zustand";
import AppFrame from "@/components/AppFrame";
import Runner from "@/components/checklist/Runner";
import { createRun } from "@/stores/run/createRun";
import { createPracticeRun } from "@/stores/run/practiceRun";
import { useBounceSpot } from "@/utils/bounce";
import log from "@/utils/log";

jest.mock("@/stores/session", () => ({ session: {} }));

const PNG_HEADER = "iVBORw0KGgoAAAANSUhEUgAAAUAAAADA";
const reading = (label) => ({ type: "reading", label, picks: [7.4] });
const SKIMMED = { type: "check", label: "Skimmed" };

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(log, "error").mockImplementation(() => {});
});
afterEach(() => jest.restoreAllMocks());

const Live = ({ store, ...exits }) => (
  <Runner run={useStore(store)} title="Ada Marsh" {...exits} />
);

/** The runner on a `disk` that can be full, or wait for a promise. A step's `onFile` is its memory entry. */
function showRunner(...steps) {
  const disk = { saved: [], isFull: false, busy: null };
  async function save(slot, fields) {
    await disk.busy;
    if (disk.isFull) throw new Error("Disk full");
    disk.saved.push(fields);
    return { id: randomUUID(), ...slot, ...fields };
  }
  const storage = {
    saveAnswer: save,
    clearAnswer: async () => {},
    async saveSignature(slot, signature) {
      const row = await save(slot, signature);
      return { results: [row], photos: [row] };
    },
    saveProgress: async () => {},
    photoUri: async () => null,
  };
  const template = templateContentSchema.parse({
    name: "Pool check",
    steps: steps.map((step) => ({ id: randomUUID(), ...step })),
  });
  const basis = { memory: steps.flatMap(({ onFile }) => onFile ?? []) };
  const record = {
    template,
    basis,
    results: [],
    photos: [],
    date: "2027-03-10",
  };
  const store = createRun({ record, storage });
  const exits = { onLeave: jest.fn(), onComplete: jest.fn() };
  render(
    <AppFrame sunMode>
      <NavigationContainer>
        <Live store={store} {...exits} />
      </NavigationContainer>
    </AppFrame>,
  );
  return { disk, ...exits, actions: store.getState().actions };
}

const passTime = (ms = 0) => act(() => jest.advanceTimersByTimeAsync(ms));

async function tap(name, role = "button") {
  act(() => useBounceSpot.setState({ spot: null }));
  fireEvent.press(screen.getByRole(role, { name }));
  await passTime();
}

function holdWrites(disk) {
  let release;
  disk.busy = new Promise((resolve) => (release = resolve));
  return () => {
    release();
    return passTime();
  };
}

const numbersOn = (disk) => disk.saved.map((row) => row.numberValue);

test("a digit typed while Next is saving belongs to the step that follows", async () => {
  const { disk } = showRunner(reading("pH"), reading("Chlorine"));
  await tap("7");
  const release = holdWrites(disk);
  await tap("Next");
  await tap("3");
  await release();
  await tap("Next");
  expect(numbersOn(disk)).toEqual([7, 3]);
});

describe("while a pick is on its way to the disk", () => {
  const heading = (name) => screen.queryByRole("heading", { name });

  async function pickSlowly(...laterSteps) {
    const runner = showRunner(reading("pH"), ...laterSteps);
    const release = holdWrites(runner.disk);
    await tap("7.4", "radio");
    return { ...runner, release };
  }

  test("the next step shows, but Saved does not, and nothing moves further", async () => {
    const { disk, release } = await pickSlowly(reading("Salt"), SKIMMED);
    await tap("7.4", "radio");
    expect(heading("Salt")).toBeOnTheScreen();
    expect(screen.queryByText("Saved")).toBeNull();
    await release();
    expect(numbersOn(disk)).toEqual([7.4, 7.4]);
    expect(heading("Skimmed")).toBeOnTheScreen();
    expect(screen.getByLabelText("Saved. Salt: 7.4")).toBeOnTheScreen();
  });

  test("a failure brings its step back, and a digit meant for the next does not replace it", async () => {
    const { disk, release } = await pickSlowly(reading("Salt"));
    await tap("3");
    disk.isFull = true;
    await release();
    expect(heading("pH")).toBeOnTheScreen();
    expect(screen.getByText("Not saved")).toBeOnTheScreen();
    disk.isFull = false;
    await tap("Try again");
    expect(numbersOn(disk)).toEqual([7.4]);
  });

  test("Can't do on the next step does not open over a failure", async () => {
    const { disk, release } = await pickSlowly({
      ...SKIMMED,
      allowCantDo: true,
    });
    await tap("Can't do");
    disk.isFull = true;
    await release();
    expect(screen.queryByText("Why can't you do it?")).toBeNull();
  });

  test.each([
    ["waits for it", false, 1],
    ["does nothing if it fails", true, 0],
  ])("Complete %s", async (_, isFull, completions) => {
    const { disk, release, onComplete } = await pickSlowly();
    await tap("Complete");
    expect(onComplete).not.toHaveBeenCalled();
    disk.isFull = isFull;
    await release();
    expect(onComplete).toHaveBeenCalledTimes(completions);
  });
});

test("trying again after a failed pick saves the pick, not the digits typed before it", async () => {
  const { disk } = showRunner(reading("pH"));
  await tap("9");
  disk.isFull = true;
  await tap("7.4", "radio");
  expect(screen.getByText("Not saved")).toBeOnTheScreen();
  disk.isFull = false;
  await tap("Try again");
  expect(numbersOn(disk)).toEqual([7.4]);
  expect(screen.queryByText("Not saved")).toBeNull();
});

test("Android's Back saves the typed number, and then leaves", async () => {
  jest.replaceProperty(Platform, "OS", "android");
  const listen = jest.spyOn(BackHandler, "addEventListener");
  const { disk, onLeave } = showRunner(reading("pH"));
  await tap("7");
  const release = holdWrites(disk);
  // As on a phone, the listeners are asked until one takes the press.
  const isTaken = listen.mock.calls.some(([, listener]) => listener());
  await passTime();
  expect([isTaken, onLeave.mock.calls.length]).toEqual([true, 0]);
  await release();
  expect(numbersOn(disk)).toEqual([7]);
  expect(onLeave).toHaveBeenCalledTimes(1);
});

describe("leaving a step that can't be saved asks first", () => {
  const question = () => screen.queryByText("This step is not saved");

  test("and Stay keeps the answer for another try", async () => {
    const { disk, onLeave } = showRunner(SKIMMED);
    disk.isFull = true;
    await tap("Yes", "radio");
    await tap("Leave the checklist");
    await tap("Stay");
    expect(onLeave).not.toHaveBeenCalled();

    disk.isFull = false;
    await tap("Leave the checklist");
    expect(disk.saved).toMatchObject([{ boolValue: true }]);
    expect([question(), onLeave.mock.calls.length]).toEqual([null, 1]);
  });

  test("also when the write fails after the tap to leave", async () => {
    const { disk, onLeave } = showRunner(SKIMMED);
    const release = holdWrites(disk);
    await tap("Yes", "radio");
    await tap("Leave the checklist");
    disk.isFull = true;
    await release();
    expect(question()).toBeOnTheScreen();
    expect(onLeave).not.toHaveBeenCalled();
  });

  test("also for a typed note, and Leave anyway goes", async () => {
    const { disk, onLeave } = showRunner({ type: "note", label: "Notes" });
    fireEvent.changeText(screen.getByPlaceholderText("Type here"), "Noisy");
    disk.isFull = true;
    await tap("Leave the checklist");
    expect(onLeave).not.toHaveBeenCalled();
    await tap("Leave anyway");
    expect(onLeave).toHaveBeenCalledTimes(1);
  });
});

test.each([
  ["fails", (done) => done("not a picture!")],
  ["never answers", () => {}],
])("when drawing a signature %s, Try again draws it anew", async (_, fault) => {
  const { disk, actions } = showRunner({ type: "signature", label: "Sign" });
  act(() => actions.editDraft({ strokes: ["M0 0L90 40"], name: "Ada" }));
  const pad = screen
    .UNSAFE_getAllByType(Svg)
    .find(({ props }) => props.width === "100%").instance;
  pad.toDataURL = fault;
  await tap("Next");
  await passTime(10_000);
  expect(screen.getByText(/signature is still here/)).toBeOnTheScreen();
  expect(disk.saved).toEqual([]);

  pad.toDataURL = (done) => done(PNG_HEADER);
  await tap("Try again");
  expect(disk.saved).toMatchObject([
    { base64: PNG_HEADER, width: 320, height: 192, signerName: "Ada" },
  ]);
});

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

test("a signature with no name stays on its step, though the step is optional", async () => {
  const { disk, actions } = showRunner({ type: "signature", label: "Sign" });
  act(() => actions.editDraft({ strokes: ["M0 0L90 40"], name: " " }));
  await tap("Next");
  expect(screen.getByText("Give the signer's name")).toBeOnTheScreen();
  expect(disk.saved).toEqual([]);
});

test("unticking all of a remembered choice does not tick it again", async () => {
  const options = ["Cooler", "Furnace", "Pump"].map((label) => ({
    id: label,
    label,
  }));
  const id = randomUUID();
  const fact = { type: "choice", key: "system", partId: null, unit: null };
  const { disk, actions } = showRunner({
    ...fact,
    label: "System",
    ask: "once",
    multiple: true,
    options,
    id,
    onFile: {
      ...fact,
      value: ["Cooler", "Furnace"],
      date: "2027-03-01",
      visitId: randomUUID(),
    },
  });
  act(() => actions.open(id));
  await tap("Cooler", "checkbox");
  await tap("Furnace", "checkbox");
  const release = holdWrites(disk);
  await tap("Pump", "checkbox");
  expect(screen.getByRole("checkbox", { name: "Furnace" })).not.toBeChecked();
  await release();
  expect(disk.saved.at(-1).choices).toEqual(["Pump"]);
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
