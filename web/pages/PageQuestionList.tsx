import type { Question } from '@inkfield/core';
import { memo, Suspense, useEffect, useRef, useState } from 'react';
import FillQuestion from '../../src/fill/FillQuestion';
import {
  ESTIMATED_QUESTION_HEIGHT,
  groupQuestions,
} from '../../src/fill/formStructure';
import { useEditor, useFillSelector } from '../../src/fill/hooks';

/** Bounds the server's rendering time and the page's size; the browser renders later questions. */
const MAX_SERVER_RENDERED_COUNT = 600;
const HYDRATION_GROUP_SIZE = 4;
const DEFERRED_GROUP_SIZE = 20;

interface QuestionListProps {
  questions: readonly Question[];
}

function Questions({ questions }: QuestionListProps) {
  return questions.map(question => (
    <FillQuestion key={question.id} question={question} />
  ));
}

/** A spacer until it nears the viewport or holds the target of a jump. */
function DeferredGroup({ questions }: QuestionListProps) {
  const { editorId } = useEditor();
  const spacerRef = useRef<HTMLDivElement>(null);
  const [isMounted, setIsMounted] = useState(false);
  const hasScrollTarget = useFillSelector(state => {
    const request = state.editors[editorId]?.scrollRequest;
    return !!request && questions.some(({ id }) => id === request.questionId);
  });
  if (hasScrollTarget && !isMounted) {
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
}

/**
 * React hydrates each Suspense boundary when idle, or at once when the user reaches it, so a long
 * form is usable as soon as a short one. A second render of this list would hydrate them all.
 */
export default memo(function PageQuestionList({
  questions,
}: QuestionListProps) {
  const renderedGroups = groupQuestions(
    questions.slice(0, MAX_SERVER_RENDERED_COUNT),
    HYDRATION_GROUP_SIZE,
  );
  const deferredGroups = groupQuestions(
    questions.slice(MAX_SERVER_RENDERED_COUNT),
    DEFERRED_GROUP_SIZE,
  );
  return (
    <>
      {renderedGroups.map(group => (
        <div key={group.key} className="question-group">
          <Suspense>
            <Questions questions={group.questions} />
          </Suspense>
        </div>
      ))}
      {deferredGroups.map(group => (
        <DeferredGroup key={group.key} questions={group.questions} />
      ))}
    </>
  );
});
