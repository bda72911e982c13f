import { act, fireEvent, screen } from "@testing-library/react-native";
import { randomUUID } from "node:crypto";
import { BackHandler, Platform } from "react-native";
import Svg from "react-native-svg";
import { holdWrites, passTime, showRunner, tap } from "./support/runner";

const PNG_HEADER = "iVBORw0KGgoAAAANSUhEUgAAAUAAAADA";
const reading = (label) => ({ type: "reading", label, picks: [7.4] });
const SKIMMED = { type: "check", label: "Skimmed" };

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

describe("products", () => {
  const products = [{ id: "salt", name: "Salt", unit: "lb" }];
  const ADDED = { type: "materials", label: "Added", products };
  const namesOn = (disk) => disk.saved.at(-1).materials.map(({ name }) => name);
  const add = ({ editMaterials }, name) =>
    act(() =>
      editMaterials((rows) => [...rows, { name, unit: "lb", amount: 1 }]),
    );

  test("one whose write failed is saved with the next", async () => {
    const { disk, actions } = showRunner(ADDED);
    disk.isFull = true;
    await add(actions, "Chlorine");
    disk.isFull = false;
    await add(actions, "Soda");
    expect(namesOn(disk)).toEqual(["Chlorine", "Soda"]);
  });

  test("a second Remove after a failed one removes no other", async () => {
    const { disk, actions } = showRunner(ADDED);
    for (const name of ["Chlorine", "Soda", "Acid"]) await add(actions, name);
    await tap("1 lb Chlorine");
    for (const isFull of [true, false]) {
      disk.isFull = isFull;
      await tap("Remove");
    }
    expect(namesOn(disk)).toEqual(["Soda", "Acid"]);
  });

  test("a saved form that a kill brings back adds no second row", async () => {
    const { disk, actions, store } = showRunner(ADDED);
    for (const name of ["Add a product", "Salt", "8"]) await tap(name);
    const [form] = Object.values(store.getState().drafts);
    await tap("Save");
    act(() => actions.editDraft(form));
    await tap("Save");
    expect(namesOn(disk)).toEqual(["Salt"]);
  });
});
