import { describeAnswer, evaluateChecklist, flagsOf } from "@rules";
import { Mutex } from "async-mutex";
import { createStore } from "zustand";
import { takePhoto } from "@/services/device/camera";
import { feelSaved, feelWarning } from "@/services/device/haptics";
import { openSettings } from "@/services/device/settings";
import log from "@/utils/log";
import { messageOf } from "../data";
import { doubtAbout, settleDraft, settlesOnLeaving } from "./drafts";
import {
  SUMMARY,
  itemAt,
  placeAfter,
  placeBefore,
  startingPlace,
  stepsBefore,
} from "./moves";
import { createWrites } from "./writes";

const viewOf = (evaluation, place) => ({
  evaluation,
  place,
  item: itemAt(evaluation, place),
  partCount: evaluation.items.flatMap(({ parts }) => parts ?? []).length,
  stepsBefore: stepsBefore(evaluation, place),
});

const receiptFor = (item) => ({
  label: item.step.type === "parts" ? item.title : item.step.label,
  answer:
    item.value === null && !item.cantDo ? "Cleared" : describeAnswer(item),
  flagged: flagsOf(item).length > 0,
});

/**
 * One checklist being worked, held in memory so that a tap reads nothing back.
 * `record` is evaluateChecklist's input with `lastAnswers`, and `progress` is
 * {place, drafts}. Besides what writes.js needs, `storage` has
 * saveProgress(progress) and photoUri(photo).
 */
export function createRun({ record, progress, storage }) {
  const opening = evaluateChecklist(record);
  const store = createStore(() => ({
    ...viewOf(opening, startingPlace(opening, progress?.place)),
    drafts: progress?.drafts ?? {},
    lastAnswers: record.lastAnswers ?? {},
    returnTo: null,
    saved: null,
    failure: null,
    doubt: null,
  }));
  const { getState: get, setState: set } = store;

  // A write's change reaches the screen together with the move that follows it,
  // so that a tap costs one render.
  let evaluation = opening;
  const writes = createWrites(
    storage,
    () => record,
    (change) => {
      record = { ...record, ...change };
      evaluation = evaluateChecklist(record);
    },
  );

  const progressLock = new Mutex();
  let progressWaiting = false;
  function keepProgress() {
    if (progressWaiting) return;
    progressWaiting = true;
    progressLock
      .runExclusive(() => {
        progressWaiting = false;
        const { place, drafts } = get();
        return storage.saveProgress({ place, drafts });
      })
      .catch((error) => {
        const { place, drafts, failure } = get();
        if (drafts[place] && !failure)
          set({ failure: { message: messageOf(error), retry: settle } });
      });
  }

  function show(place, state) {
    set({ ...viewOf(evaluation, place), doubt: null, ...state });
    keepProgress();
  }

  const moveTo = (place, state) =>
    show(place, {
      returnTo: place === get().returnTo ? null : get().returnTo,
      ...state,
    });

  const onward = () => placeAfter(evaluation, get().place, get().returnTo);

  /** Runs a write for the open step and tells whether it committed. */
  async function commit(write, { movesOn = false, keepsDraft = false } = {}) {
    const { item, place } = get();
    try {
      await write(item);
    } catch (error) {
      log.error("answer_not_saved", error.name);
      feelWarning();
      const retry = () => commit(write, { movesOn, keepsDraft });
      set({
        ...viewOf(evaluation, place),
        saved: null,
        failure: { message: messageOf(error), retry },
      });
      return false;
    }
    const saved = receiptFor(itemAt(evaluation, place));
    (saved.flagged ? feelWarning : feelSaved)();
    const drafts = { ...get().drafts };
    if (!keepsDraft) delete drafts[place];
    const isFirst = item.value === null && !item.cantDo;
    const next = movesOn && isFirst && !saved.flagged ? onward() : place;
    moveTo(next, { saved, drafts, failure: null });
    return true;
  }

  /** Saves whatever is unsaved on the open step, and tells whether it may be left. */
  async function settle(afterDoubt) {
    const { item, drafts, failure } = get();
    const draft = item && settlesOnLeaving(item) && drafts[item.id];
    if (!draft)
      return failure && failure.retry !== settle ? failure.retry() : true;
    const doubt = doubtAbout(item, draft);
    if (!doubt) return commit(() => settleDraft(writes, item, draft));
    set({ doubt: { ...doubt, then: afterDoubt } });
    return false;
  }

  // Taps wait their turn, so Next during a slow photo neither loses the photo
  // nor is lost. One whose step has closed in the meantime is dropped.
  const turns = new Mutex();
  const inTurn =
    (action) =>
    (...args) => {
      const { place } = get();
      return turns.runExclusive(() =>
        get().place === place ? action(...args) : false,
      );
    };

  async function leave(then) {
    const { place } = get();
    const mayLeave = await settle(then);
    if (mayLeave && get().place === place) then();
    return mayLeave;
  }

  function editDraft(change) {
    const { place, drafts } = get();
    const draft = change ? { ...drafts[place], ...change } : undefined;
    set({ drafts: { ...drafts, [place]: draft }, saved: null, doubt: null });
    keepProgress();
  }

  const answer = (fields, options) =>
    commit((item) => writes.saveAnswer(item, fields), options);

  const actions = {
    editDraft,
    answer: inTurn(answer),
    clear: inTurn(() => commit(writes.clearAnswer)),
    retry: inTurn(() => get().failure?.retry()),

    cantDo: inTurn(async (cantDoReason) => {
      if (await answer({ cantDoReason })) moveTo(onward());
    }),

    resolveDoubt: inTurn((value) => {
      const then = get().doubt?.then;
      editDraft({ text: String(value), confirmed: true });
      return then ? leave(then) : settle();
    }),
    dismissDoubt: () => set({ doubt: null }),

    takePhoto: inTurn(async (camera) => {
      const picture = await takePhoto(camera);
      return commit((item) => writes.addPhoto(item, picture));
    }),
    deletePhoto: inTurn((photo) => commit(() => writes.deletePhoto(photo))),
    photoUri: storage.photoUri,
    openSettings,

    keepInk: inTurn(async (strokes, draw) => {
      const picture = await draw();
      const { place, drafts } = get();
      if (drafts[place]?.strokes === strokes) editDraft({ picture });
    }),

    addParts: inTurn((names) =>
      commit((item) => writes.addParts(item, names), { keepsDraft: true }),
    ),
    retirePart: inTurn((part) =>
      commit(() => writes.retirePart(part), { keepsDraft: true }),
    ),

    leave: inTurn(leave),
    settle: inTurn(() => settle()),
    next: inTurn(() => leave(() => moveTo(onward()))),
    back: inTurn(() =>
      leave(() => {
        const { place } = get();
        show(placeBefore(evaluation, place) ?? place, { returnTo: null });
      }),
    ),

    /** A visit to a fact, or to a step from the summary, comes back afterwards. */
    open(place) {
      const from = get().place;
      const isDetour =
        from === SUMMARY || itemAt(evaluation, place)?.state === "remembered";
      show(place, { returnTo: isDetour && from !== place ? from : null });
    },
    openSummary: () => show(SUMMARY, { returnTo: null }),
  };

  set({ actions });
  return store;
}
