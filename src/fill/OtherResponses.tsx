import { formatCount, formatDateTime } from '@inkfield/core';
import { useState } from 'react';
import Banner from '../components/Banner';
import Button from '../components/Button';
import DeleteResponseButton from '../queue/DeleteResponseButton';
import { hasTarget, type LocalResponse } from '../queue/localResponse';
import { selectUnsentResponses } from '../queue/selectors';
import UnsentResponseCard from '../queue/UnsentResponseCard';
import { openEditor } from './editorLifecycle';
import { useEditor, useFillDispatch, useFillSelector } from './hooks';

const PAGE_SIZE = 20;

/** Offers this form's other drafts and pending responses by their time, without their answers. */
export default function OtherResponses() {
  const dispatch = useFillDispatch();
  const editor = useEditor();
  const [listedCount, setListedCount] = useState(0);
  const responses = useFillSelector(state => {
    const editorState = state.editors[editor.editorId];
    return selectUnsentResponses(state).filter(
      response =>
        editorState &&
        response.id !== editorState.responseId &&
        hasTarget(response, editor.target),
    );
  });
  const openResponse = ({ id }: LocalResponse): void =>
    void dispatch(openEditor(editor, id));

  const [latestResponse] = responses;
  if (!latestResponse) {
    return null;
  }
  if (responses.length === 1 && latestResponse.status === 'draft') {
    return (
      <Banner
        message={`This device has a draft from ${formatDateTime(latestResponse.updatedAt)}.`}
      >
        <DeleteResponseButton response={latestResponse} />
        <Button
          variant="text"
          label="Resume"
          onPress={() => openResponse(latestResponse)}
        />
      </Banner>
    );
  }
  const isExpanded = listedCount > 0;
  return (
    <>
      <Banner
        icon="upload"
        message={`This device has ${formatCount(responses.length, 'other unsent response')}.`}
      >
        <Button
          variant="text"
          label={isExpanded ? 'Hide' : 'Show'}
          aria-expanded={isExpanded}
          onPress={() => setListedCount(isExpanded ? 0 : PAGE_SIZE)}
        />
      </Banner>
      {responses.slice(0, listedCount).map(response => (
        <UnsentResponseCard
          key={response.id}
          response={response}
          onOpen={openResponse}
        />
      ))}
      {isExpanded && responses.length > listedCount && (
        <Button
          variant="text"
          label="Show more"
          onPress={() => setListedCount(listedCount + PAGE_SIZE)}
        />
      )}
    </>
  );
}
