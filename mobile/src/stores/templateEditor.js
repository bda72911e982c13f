// The company's checklists, and the one that is open in the editor.
import { useFocusEffect } from "@react-navigation/native";
import {
  blankDraft,
  contentOfDraft,
  copyOfDraft,
  draftOf,
  saveTheSame,
} from "@rules";
import { useCallback, useEffect, useMemo, useState } from "react";
import { create } from "zustand";
import {
  archiveTemplate,
  dropTemplateDraft,
  keepTemplateDraft,
  listTemplates,
  saveTemplateDraft,
  templateDrafts,
} from "@/services/database";
import { newId, run, useLiveQuery } from "./data";

const KEEP_AFTER_MS = 300;
const NONE = [];

export const useTemplates = (archived = false) =>
  useLiveQuery(listTemplates, { archived });

export const useUnsavedDrafts = () => useLiveQuery(templateDrafts);

export const setArchived = (id, archived) =>
  run(archiveTemplate, { id, archived });

/**
 * `opening` is the draft as it was before any edit, or null when that is not
 * known. `keeping` is "kept" or "failed" once the draft has been written.
 */
export const useEditor = create(() => ({
  id: null,
  baseVersionId: null,
  opening: null,
  draft: null,
  keeping: null,
}));

let keepTimer = null;

function cancelKeeping() {
  clearTimeout(keepTimer);
  keepTimer = null;
}

async function keepDraft() {
  cancelKeeping();
  const { id, baseVersionId, draft } = useEditor.getState();
  const keeping = await run(keepTemplateDraft, {
    id,
    baseVersionId,
    draft,
  }).then(
    () => "kept",
    () => "failed",
  );
  if (useEditor.getState().draft === draft) useEditor.setState({ keeping });
}

function open(draft, fields) {
  cancelKeeping();
  useEditor.setState({
    id: newId(),
    baseVersionId: null,
    opening: draft,
    keeping: null,
    draft,
    ...fields,
  });
}

export const openBlank = () => open(blankDraft());

export const openStarter = ({ content }) => open(draftOf(content));

export const openCopy = (template, options) =>
  open(copyOfDraft(draftOf(template), newId, options));

export const openTemplate = (template) =>
  open(draftOf(template), {
    id: template.id,
    baseVersionId: template.versionId,
  });

export const openUnsaved = ({ draft, ...fields }) =>
  open(draft, { ...fields, opening: null, keeping: "kept" });

export function editDraft(change) {
  useEditor.setState(({ draft }) => ({ draft: change(draft), keeping: null }));
  keepTimer ??= setTimeout(keepDraft, KEEP_AFTER_MS);
}

/** A draft that can't be dropped is only offered again, so that is no error. */
export function dropDraft() {
  cancelKeeping();
  run(dropTemplateDraft, { id: useEditor.getState().id }).catch(() => {});
}

export async function saveOpenDraft() {
  if (keepTimer) keepDraft();
  const { id, draft } = useEditor.getState();
  return run(saveTemplateDraft, { id, content: contentOfDraft(draft) });
}

/**
 * The open draft. A screen beneath another is not redrawn for each keystroke,
 * and one whose row has been deleted keeps it while it slides away.
 */
export function useOpenDraft(rowId) {
  const [draft, setDraft] = useState(() => useEditor.getState().draft);
  useFocusEffect(
    useCallback(() => {
      const follow = ({ draft: latest }) => {
        if (!rowId || latest.rows.some(({ id }) => id === rowId))
          setDraft(latest);
      };
      follow(useEditor.getState());
      return useEditor.subscribe(follow);
    }, [rowId]),
  );
  return draft;
}

/** Edits that have all been undone leave no draft behind. */
export function useDraftChanged(draft) {
  const opening = useEditor((state) => state.opening);
  const changed = useMemo(
    () => !opening || !saveTheSame(draft, opening),
    [draft, opening],
  );
  useEffect(() => {
    if (!changed && draft !== opening) dropDraft();
  }, [changed, draft, opening]);
  return changed;
}

/** The open checklist's saved version, if it has one, and the company's others. */
export function useSavedTemplates() {
  const id = useEditor((state) => state.id);
  const { data: templates = NONE, loading } = useTemplates();
  return useMemo(
    () => ({
      loading,
      current: templates.find((template) => template.id === id),
      others: templates.filter((template) => template.id !== id),
    }),
    [templates, id, loading],
  );
}
