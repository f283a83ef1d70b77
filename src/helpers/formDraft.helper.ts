import isEqual from 'fast-deep-equal';

type FormValues = Record<string, unknown>;

interface FieldEdit {
  before?: unknown;
  after?: unknown;
}

/** Holds only changed fields, so a draft never restores a stale default such as the time. */
export type FormDraft = Record<string, FieldEdit>;

/** The name under which `LocalValues` holds the draft. */
export function getDraftName(draftKey: string): string {
  return `draft/${draftKey}`;
}

export function createFormDraft(values: FormValues, defaults: FormValues): FormDraft {
  const changedNames = Object.keys(values).filter(name => !isEqual(values[name], defaults[name]));
  return Object.fromEntries(
    changedNames.map(name => [name, { before: defaults[name], after: values[name] }]),
  );
}

function containsItem(items: unknown[], item: unknown): boolean {
  return items.some(other => isEqual(other, item));
}

/** A list that changed after the draft was made gets only the draft's additions and removals. */
export function applyFieldEdit({ before, after }: FieldEdit, current: unknown): unknown {
  const areLists = Array.isArray(before) && Array.isArray(after) && Array.isArray(current);
  // JSON stores an invalid number, NaN, as null.
  if (!areLists || isEqual(before, current)) return after ?? undefined;
  const removed = before.filter(item => !containsItem(after, item));
  const added = after.filter(item => !containsItem(before, item) && !containsItem(current, item));
  return [...current.filter(item => !containsItem(removed, item)), ...added];
}
