import type { Question } from '@inkfield/core';
import { memo, Suspense, useEffect, useRef, useState } from 'react';
import FillQuestion from '../../src/fill/FillQuestion';
import {
  ESTIMATED_QUESTION_HEIGHT,
  groupQuestions,
  type QuestionGroup,
} from '../../src/fill/formStructure';
import { useEditor, useFillSelector } from '../../src/fill/hooks';
import { useIdleCounter } from './useIdleCounter';

/** Several screens of questions. The browser renders the rest, so a long form loads like a short one. */
const MAX_SERVER_RENDERED_COUNT = 24;
const RENDERED_GROUP_SIZE = 4;
const DEFERRED_GROUP_SIZE = 20;
/** Bounds the DOM, whose size adds to the cost of each keystroke. */
const MAX_BACKGROUND_GROUP_COUNT = 30;

interface QuestionListProps {
  questions: readonly Question[];
}

function Questions({ questions }: QuestionListProps) {
  return questions.map(question => (
    <FillQuestion key={question.id} question={question} />
  ));
}

/** A spacer until it is due, nears the viewport or holds the target of a jump. */
const DeferredGroup = memo(function DeferredGroup({
  questions,
  isDue,
}: QuestionListProps & { isDue: boolean }) {
  const { editorId } = useEditor();
  const spacerRef = useRef<HTMLDivElement>(null);
  const [isMounted, setIsMounted] = useState(false);
  const hasScrollTarget = useFillSelector(state => {
    const request = state.editors[editorId]?.scrollRequest;
    return !!request && questions.some(({ id }) => id === request.questionId);
  });
  if ((isDue || hasScrollTarget) && !isMounted) {
    setIsMounted(true);
  }

  useEffect(() => {
    if (spacerRef.current) {
      const observer = new IntersectionObserver(
        entries =>
          entries.some(entry => entry.isIntersecting) && setIsMounted(true),
        { rootMargin: '200%' },
      );
      observer.observe(spacerRef.current);
      return () => observer.disconnect();
    }
  }, [isMounted]);

  const height = questions.length * ESTIMATED_QUESTION_HEIGHT;
  return isMounted ? (
    <div
      className="question-group"
      style={{ containIntrinsicHeight: `auto ${height}px` }}
    >
      <Questions questions={questions} />
    </div>
  ) : (
    <div ref={spacerRef} style={{ height }} />
  );
});

/** Mounts `groups` one by one in the background, so that Find, printing and screen readers reach them. */
function DeferredGroups({ groups }: { groups: QuestionGroup[] }) {
  const dueCount = useIdleCounter(
    Math.min(groups.length, MAX_BACKGROUND_GROUP_COUNT),
  );
  return groups.map(({ key, questions }, index) => (
    <DeferredGroup key={key} questions={questions} isDue={index < dueCount} />
  ));
}

/**
 * React hydrates each Suspense boundary when idle, or at once when the user reaches it, so the form
 * is usable before all of it is hydrated. A second render of this list would hydrate them all.
 */
export default memo(function PageQuestionList({
  questions,
}: QuestionListProps) {
  const renderedGroups = groupQuestions(
    questions.slice(0, MAX_SERVER_RENDERED_COUNT),
    RENDERED_GROUP_SIZE,
  );
  const deferredGroups = groupQuestions(
    questions.slice(MAX_SERVER_RENDERED_COUNT),
    DEFERRED_GROUP_SIZE,
  );
  return (
    <>
      {renderedGroups.map(group => (
        <div key={group.key} className="question-group">
          {group.questions.map(question => (
            <Suspense key={question.id}>
              <FillQuestion question={question} />
            </Suspense>
          ))}
        </div>
      ))}
      <DeferredGroups groups={deferredGroups} />
    </>
  );
});
