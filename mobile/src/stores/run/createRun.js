import { evaluateChecklist, isAnswered } from "@rules";
import { createStore } from "zustand";
import { Refusal } from "@/services/database";
import { takePhoto } from "@/services/device/camera";
import { feelSaved, feelWarning } from "@/services/device/haptics";
import { openSettings } from "@/services/device/settings";
import log from "@/utils/log";
import { messageOf } from "../data";
import {
  doubtAbout,
  draftAfterKey,
  settleDraft,
  settlesOnLeaving,
} from "./drafts";
import {
  SUMMARY,
  itemAt,
  placeAfter,
  placeBefore,
  startingPlace,
} from "./moves";
import { coalesced, takingTurns } from "./turns";
import { receiptFor, tappedValue, viewOf } from "./view";
import { createWrites, withAnswer } from "./writes";

/**
 * One checklist being worked, held in memory so that a tap reads nothing back.
 * `record` is evaluateChecklist's input with `lastAnswers`, and `progress` is
 * {place, drafts}. Besides what writes.js needs, `storage` has
 * saveProgress(progress) and photoUri(photo).
 */
export function createRun({ record, progress, storage }) {
  let evaluation = evaluateChecklist(record);
  const store = createStore(() => ({
    ...viewOf(evaluation, startingPlace(evaluation, progress?.place)),
    drafts: progress?.drafts ?? {},
    lastAnswers: record.lastAnswers ?? {},
    returnTo: null,
    saved: null,
    failure: null,
    doubt: null,
  }));
  const { getState: get, setState: set } = store;
  const inTurn = takingTurns(() => get().place);

  // A write reaches the screen with the move that follows it, which saves a render.
  const writes = createWrites(
    storage,
    () => record,
    (change) => {
      record = { ...record, ...change };
      evaluation = evaluateChecklist(record);
      return evaluation;
    },
  );

  const keepProgress = coalesced(async () => {
    const { place, drafts } = get();
    try {
      await storage.saveProgress({ place, drafts });
      if (get().failure?.ofDraft) set({ failure: null });
    } catch (error) {
      if (!drafts[get().place] || get().failure) return;
      set({ failure: { message: messageOf(error), ofDraft: true } });
    }
  });

  function moveTo(place, state) {
    const returnTo = place === get().returnTo ? null : get().returnTo;
    set({ ...viewOf(evaluation, place), doubt: null, returnTo, ...state });
    keepProgress();
  }

  // The ink is drawn afresh for each try at saving it.
  let pad = null;
  async function drawInk() {
    try {
      return await pad.draw();
    } catch {
      throw new Refusal(
        "no_picture",
        "Your signature is still here. Try again.",
      );
    }
  }

  const onward = (passed) =>
    placeAfter(evaluation, get().place, get().returnTo, passed);

  /** What follows the open step if `fields` are its first answer, and a normal one. */
  function viewAfter(fields) {
    const { item, place, returnTo } = get();
    if (isAnswered(item)) return null;
    const results = withAnswer(record.results, item, fields);
    const expected = evaluateChecklist({ ...record, results });
    if (receiptFor(itemAt(expected, place)).flagged) return null;
    return viewOf(expected, placeAfter(expected, place, returnTo));
  }

  /**
   * Runs a write for the open step and tells whether it committed. The view `ahead`
   * is shown meanwhile, so that nobody waits for the disk; a failure comes back.
   */
  async function commit(write, { ahead, keepsDraft, value } = {}) {
    const { item, place } = get();
    if (ahead) set({ ...ahead, failure: null });
    try {
      await write(item);
    } catch (error) {
      log.error("answer.failed", error.name);
      feelWarning();
      const retry = () => commit(write, { keepsDraft, value });
      const failure = { message: messageOf(error), retry, value };
      moveTo(place, { saved: null, failure });
      return false;
    }
    const saved = receiptFor(evaluation.items.find(({ id }) => id === place));
    (saved.flagged ? feelWarning : feelSaved)();
    const drafts = { ...get().drafts };
    if (!keepsDraft) delete drafts[place];
    // Clearing a removed part's answer hides its step.
    moveTo(startingPlace(evaluation, get().place), {
      saved,
      drafts,
      failure: null,
    });
    return true;
  }

  /** Saves whatever is unsaved on the open step, and only then calls `then`. */
  async function settle(then = () => {}) {
    const { item, drafts, failure } = get();
    const draft = item && settlesOnLeaving(item) && drafts[item.id];
    const doubt = draft && doubtAbout(item, draft);
    if (doubt) return set({ doubt: { ...doubt, then } });
    const save = draft
      ? () => commit(() => settleDraft(writes, item, draft, drawInk))
      : failure?.retry;
    if (!save || (await save())) then();
  }

  /** Null drops the draft, and with it any failure to save it. */
  function editDraft(change) {
    const { place, drafts, saved, failure } = get();
    const draft = change ? { ...drafts[place], ...change } : undefined;
    set({
      drafts: { ...drafts, [place]: draft },
      saved: saved?.id === place ? null : saved,
      failure: change ? failure : null,
      doubt: null,
    });
    keepProgress();
  }

  function answer(fields, { movesOn } = {}) {
    const { item, drafts } = get();
    // A pick replaces typed digits even if its write fails, or a retry would save them.
    if (item.step.type === "reading" && drafts[item.id]) editDraft(null);
    return commit(() => writes.saveAnswer(item, fields), {
      ahead: movesOn && viewAfter(fields),
      value: tappedValue(item, fields),
    });
  }

  // A digit typed while an answer is still saving belongs to the step that
  // follows, so it must not change that answer if the write fails.
  const pressKey = inTurn(
    (key, failureSeen) => {
      const { item, drafts, failure } = get();
      if (item?.step.type !== "reading" || item.computed) return;
      if (failure?.retry && failure !== failureSeen) return;
      editDraft(draftAfterKey(item, drafts[item.id], key));
    },
    { anyStep: true },
  );

  const actions = {
    editDraft,
    openSettings,
    photoUri: storage.photoUri,
    settle: inTurn(settle, { anyStep: true }),
    /** Saves the open step, and tells whether leaving now would lose nothing. */
    prepareToLeave: inTurn(() => settle().then(() => !get().failure), {
      anyStep: true,
    }),
    /** Waits for the write in hand, and does nothing if that brought another step back. */
    onThisStep: inTurn((action) => action()),
    answer: inTurn(answer),
    clear: inTurn(() => commit(writes.clearAnswer)),
    /** `change` gets the rows as they are in its turn, so two quick taps both count. */
    editMaterials: inTurn((change) => {
      const { item, drafts, failure } = get();
      const shown = failure?.value ?? item.value;
      const materials = change(Array.isArray(shown) ? shown : []);
      const save = () => writes.saveAnswer(item, { materials });
      // After a failure, a form that is still open makes its own change again.
      const value = drafts[item.id] ? failure?.value : materials;
      return commit(materials.length > 0 ? save : writes.clearAnswer, {
        value,
      });
    }),
    editChoices: inTurn((change) => {
      const { item, drafts } = get();
      const choices = change(drafts[item.id]?.choices ?? item.value ?? []);
      editDraft({ choices });
      // With no answer and no draft, a remembered fact would show all its ticks again.
      const keepsDraft = choices.length === 0;
      return commit(() => settleDraft(writes, item, { choices }), {
        keepsDraft,
      });
    }),
    cantDo: inTurn(async (cantDoReason, { forRestOfPart } = {}) => {
      const { item, restOfPart } = get();
      const items = [item, ...(forRestOfPart ? restOfPart : [])];
      editDraft(null);
      const isSaved = await commit(async () => {
        for (const each of items)
          await writes.saveAnswer(each, { cantDoReason });
      });
      if (isSaved) moveTo(onward(items.map(({ id }) => id)));
    }),

    pressKey: (key) => pressKey(key, get().failure),
    dismissDoubt: () => set({ doubt: null }),
    resolveDoubt: inTurn((value) => {
      const then = get().doubt?.then;
      editDraft({ text: String(value), confirmed: true });
      return settle(then);
    }),

    takePhoto: inTurn(async (camera) => {
      const picture = await takePhoto(camera);
      await commit((item) => writes.addPhoto(item, picture));
    }),
    deletePhoto: inTurn((photo) => commit(() => writes.deletePhoto(photo))),
    /** A ref for the signature pad. */
    holdPad: (handle) => void (pad = handle),

    addParts: inTurn((namesFor) =>
      commit((item) => writes.addParts(item, namesFor(item)), {
        keepsDraft: true,
      }),
    ),
    retirePart: inTurn((part) =>
      commit(() => writes.retirePart(part), { keepsDraft: true }),
    ),

    next: inTurn(() => settle(() => moveTo(onward()))),
    back: inTurn(() =>
      settle(() => {
        const { place } = get();
        moveTo(placeBefore(evaluation, place) ?? place, { returnTo: null });
      }),
    ),
    /** A visit to a fact, or to a step from the summary, comes back afterwards. */
    open(place) {
      const from = get().place;
      const isDetour =
        from === SUMMARY || itemAt(evaluation, place)?.state === "remembered";
      moveTo(place, { returnTo: isDetour && from !== place ? from : null });
    },
    openSummary: () => moveTo(SUMMARY, { returnTo: null }),
  };

  set({ actions });
  return store;
}
