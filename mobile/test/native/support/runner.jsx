import { NavigationContainer } from "@react-navigation/native";
import { templateContentSchema } from "@rules";
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { randomUUID } from "node:crypto";
import { useStore } from "zustand";
import AppFrame from "@/components/AppFrame";
import Runner from "@/components/checklist/Runner";
import { createRun } from "@/stores/run/createRun";
import { useBounceSpot } from "@/utils/bounce";
import log from "@/utils/log";

jest.mock("@/stores/session", () => ({ session: {} }));

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(log, "error").mockImplementation(() => {});
});
afterEach(() => jest.restoreAllMocks());

const Live = ({ store, ...exits }) => (
  <Runner run={useStore(store)} title="Ada Marsh" {...exits} />
);

export const showRun = (store, exits) =>
  render(
    <AppFrame sunMode>
      <NavigationContainer>
        <Live store={store} {...exits} />
      </NavigationContainer>
    </AppFrame>,
  );

/** The runner on a `disk` that can be full, or wait for a promise. A step's `onFile` is its memory entry. */
export function showRunner(...steps) {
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
  showRun(store, exits);
  return { disk, store, ...exits, actions: store.getState().actions };
}

export const passTime = (ms = 0) =>
  act(() => jest.advanceTimersByTimeAsync(ms));

export async function tap(name, role = "button") {
  act(() => useBounceSpot.setState({ spot: null }));
  fireEvent.press(screen.getByRole(role, { name }));
  await passTime();
}

export function holdWrites(disk) {
  let release;
  disk.busy = new Promise((resolve) => (release = resolve));
  return () => {
    release();
    return passTime();
  };
}
