import type { StyleProp, ViewStyle } from 'react-native';
import Button from '../components/Button';
import Row from '../components/Row';
import DeleteResponseButton from './DeleteResponseButton';
import { useQueueDispatch } from './hooks';
import { isCorrectable, type LocalResponse } from './localResponse';
import { retryResponse } from './queueActions';

export interface ResponseActionsProps {
  response: LocalResponse;
  /** Opens a draft, or a response whose answers were refused. */
  onOpen: (response: LocalResponse) => void;
}

export default function ResponseActions({
  response,
  onOpen,
  style,
}: ResponseActionsProps & { style: StyleProp<ViewStyle> }) {
  const dispatch = useQueueDispatch();
  const { id, status, failure } = response;
  const canOpen = status === 'draft' || isCorrectable(response);
  return (
    <Row style={style}>
      <DeleteResponseButton response={response} />
      {canOpen && (
        <Button
          variant="tonal"
          label={status === 'draft' ? 'Resume' : 'Correct answers'}
          onPress={() => onOpen(response)}
        />
      )}
      {!canOpen && failure && (
        <Button
          variant="tonal"
          label={
            failure.code === 'response_conflict'
              ? 'Send as a new response'
              : 'Retry'
          }
          onPress={() => void dispatch(retryResponse(id))}
        />
      )}
    </Row>
  );
}
