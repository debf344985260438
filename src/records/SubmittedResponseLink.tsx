import { useLinkProps } from '@react-navigation/native';
import Button from '../components/Button';
import { selectResponse } from '../queue/selectors';
import { useAppSelector } from '../store/hooks';

/** Links to Response Detail once the server has the owner's response `responseId`. */
export default function SubmittedResponseLink({
  responseId,
}: {
  responseId: string;
}) {
  const isSubmitted = useAppSelector(
    state => selectResponse(state, responseId)?.status === 'submitted',
  );
  const link = useLinkProps({
    screen: 'ResponseDetail',
    params: { responseId },
  });
  return (
    isSubmitted && (
      <Button variant="text" icon="pdf" label="View response" {...link} />
    )
  );
}
