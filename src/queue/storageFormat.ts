import {
  isQuestionType,
  RESPONSE_STATUSES,
  type FormDefinition,
} from '@inkfield/core';
import type { LocalResponse, ResponseAddress } from './localResponse';

/** Increment for an incompatible change, and convert older entries in `parseResponse`. */
const SCHEMA_VERSION = 1;
const KEY_PATTERN = /^response:([^:]+):([^:]+)$/;
const GUEST_SCOPE = 'guest';

export function getStorageKey({ id, userId }: ResponseAddress): string {
  return `response:${userId ?? GUEST_SCOPE}:${id}`;
}

/** Returns null if `key` does not belong to a response. */
export function parseStorageKey(key: string): ResponseAddress | null {
  const [, scope, id] = KEY_PATTERN.exec(key) ?? [];
  return scope && id
    ? { id, userId: scope === GUEST_SCOPE ? null : scope }
    : null;
}

// The fill page reads drafts before it is usable, so these checks do without yup.
type Predicate = (value: unknown) => boolean;

const isString: Predicate = value => typeof value === 'string';
const isNumber: Predicate = value => typeof value === 'number';
const isTimestamp: Predicate = value =>
  typeof value === 'string' && !Number.isNaN(Date.parse(value));

function isRecord(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null;
}

function matchOptional(predicate: Predicate): Predicate {
  return value => value === undefined || predicate(value);
}

function matchArray(predicate: Predicate): Predicate {
  return value => Array.isArray(value) && value.every(predicate);
}

function matchShape(shape: Record<string, Predicate>): Predicate {
  const fields = Object.entries(shape);
  return value =>
    isRecord(value) &&
    fields.every(([name, predicate]) => predicate(value[name]));
}

const isLocalMedia = matchShape({
  id: isString,
  kind: isString,
  mimeType: isString,
  bytes: isNumber,
});

const isValueList = matchArray(
  matchShape({
    textValue: matchOptional(isString),
    inputText: matchOptional(isString),
    numberValue: matchOptional(isNumber),
    choiceValues: matchOptional(matchArray(isString)),
    dateValue: matchOptional(isString),
    mediaId: matchOptional(isString),
    localMedia: matchOptional(isLocalMedia),
  }),
);

const isQuestion = matchShape({
  id: isString,
  label: isString,
  type: isQuestionType,
  options: matchOptional(matchArray(isString)),
});

const isResponse = matchShape({
  id: isString,
  userId: userId => userId === null || isString(userId),
  serverId: isString,
  responseToken: isString,
  respondentName: isString,
  isAnonymous: value => typeof value === 'boolean',
  target: target =>
    isRecord(target) && isString(target.shareSlug ?? target.templateId),
  form: matchShape({
    title: isString,
    version: isNumber,
    questions: matchArray(isQuestion),
  }),
  status: value => RESPONSE_STATUSES.some(status => status === value),
  startedAt: isTimestamp,
  updatedAt: isTimestamp,
  values: values =>
    isRecord(values) && Object.values(values).every(isValueList),
  discardedMedia: matchArray(isLocalMedia),
  submission: matchOptional(
    matchShape({
      answers: matchArray(matchShape({ questionId: isString })),
      uploads: matchArray(
        matchShape({
          mediaId: isString,
          questionId: isString,
          localMedia: isLocalMedia,
        }),
      ),
      clientSubmittedAt: isTimestamp,
    }),
  ),
  failure: matchOptional(matchShape({ code: isString, message: isString })),
} satisfies Record<keyof LocalResponse, Predicate>);

function isCurrentEntry(entry: unknown): entry is { response: LocalResponse } {
  return (
    isRecord(entry) &&
    entry.schemaVersion === SCHEMA_VERSION &&
    isResponse(entry.response)
  );
}

/** A long form is most of an entry, and no keystroke changes it. */
const formJsonCache = new WeakMap<FormDefinition, string>();

export function serializeResponse({ form, ...fields }: LocalResponse): string {
  const formJson = formJsonCache.get(form) ?? JSON.stringify(form);
  formJsonCache.set(form, formJson);
  return `{"schemaVersion":${SCHEMA_VERSION},"response":{"form":${formJson},${JSON.stringify(fields).slice(1)}}`;
}

/** Throws if `json` is damaged or has another schema version. */
export function parseResponse(json: string): LocalResponse {
  const entry: unknown = JSON.parse(json);
  if (!isCurrentEntry(entry)) {
    throw new Error(`Entry does not match schemaVersion=${SCHEMA_VERSION}`);
  }
  return entry.response;
}
