import {
  CONDITION_OPERATORS,
  isQuestionType,
  isUuid,
  TEMPLATE_KINDS,
} from '@inkfield/core';
import { isRecord } from '@inkfield/core/schemas';
import type { KeyValueStorage } from '../../platform/keyValueStorage';
import { createCondition } from '../model/conditions';
import type { SavedQuestionIds } from '../model/conversion';
import {
  createQuestion,
  type EditableTemplate,
} from '../model/editableTemplate';

/** The saved version that edits started from. */
export interface BaseVersion {
  templateId: string;
  version: number;
  questionIds: SavedQuestionIds;
}

export interface WorkingCopy {
  template: EditableTemplate;
  /** Null until the first Save. */
  base: BaseVersion | null;
}

export interface StoredWorkingCopy extends WorkingCopy {
  id: string;
}

/** Part of each key. A new shape of `WorkingCopy` needs a new version, and a migration of the old keys. */
const SCHEMA_VERSION = 1;

/** `id` is the template's ID, or the route's `workingCopyId` before the first Save. */
export function getWorkingCopyKey(userId: string, id: string): string {
  return `builder:${SCHEMA_VERSION}:${userId}:${id}`;
}

const SAMPLE_QUESTION = createQuestion('singleChoice');
const SAMPLE_CONDITION = createCondition(SAMPLE_QUESTION);

/** A yup schema per question would take longer than the rest of opening a long form. */
function hasFieldTypes(
  value: unknown,
  sample: object,
): value is Record<string, unknown> {
  return (
    isRecord(value) &&
    Object.entries(sample).every(
      ([field, sampleValue]) => typeof value[field] === typeof sampleValue,
    )
  );
}

function isCondition(value: unknown): boolean {
  return (
    hasFieldTypes(value, SAMPLE_CONDITION) &&
    isQuestionType(value.sourceType) &&
    CONDITION_OPERATORS.some(operator => operator === value.operator)
  );
}

function isQuestion(value: unknown): boolean {
  return (
    hasFieldTypes(value, SAMPLE_QUESTION) &&
    isQuestionType(value.type) &&
    Array.isArray(value.options) &&
    value.options.every(option =>
      hasFieldTypes(option, { key: 0, text: '' }),
    ) &&
    (value.condition === null || isCondition(value.condition))
  );
}

function isTemplate(value: unknown): boolean {
  return (
    hasFieldTypes(value, { title: '', description: '', nextQuestionKey: 0 }) &&
    TEMPLATE_KINDS.some(kind => kind === value.kind) &&
    Array.isArray(value.questions) &&
    value.questions.every(isQuestion)
  );
}

function isBaseVersion(value: unknown): boolean {
  return (
    hasFieldTypes(value, { templateId: '', version: 0 }) &&
    isRecord(value.questionIds) &&
    Object.values(value.questionIds).every(isUuid)
  );
}

function isWorkingCopy(value: unknown): value is WorkingCopy {
  return (
    isRecord(value) &&
    isTemplate(value.template) &&
    (value.base === null || isBaseVersion(value.base))
  );
}

/** Resolves to null if `storageKey` holds no valid copy; rejects if storage cannot be read. */
export async function readWorkingCopy(
  storage: KeyValueStorage,
  storageKey: string,
): Promise<WorkingCopy | null> {
  const json = await storage.getItem(storageKey);
  try {
    const value: unknown = JSON.parse(json ?? 'null');
    return isWorkingCopy(value) ? value : null;
  } catch (error) {
    console.warn(`Value of storageKey=${storageKey} is not JSON`, error);
    return null;
  }
}

export async function listWorkingCopies(
  storage: KeyValueStorage,
  userId: string,
): Promise<StoredWorkingCopy[]> {
  const prefix = getWorkingCopyKey(userId, '');
  const keys = (await storage.getAllKeys()).filter(key =>
    key.startsWith(prefix),
  );
  const copies = await Promise.all(
    keys.map(async key => {
      const copy = await readWorkingCopy(storage, key);
      return copy ? [{ ...copy, id: key.slice(prefix.length) }] : [];
    }),
  );
  return copies.flat();
}

const listeners = new Set<() => void>();

/** Calls `listener` after each write. A builder's last write ends after its screen has closed. */
export function addWorkingCopyListener(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export function notifyWorkingCopyListeners(): void {
  listeners.forEach(listener => listener());
}
