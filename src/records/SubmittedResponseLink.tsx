import { useLinkProps } from '@react-navigation/native';
import Button from '../components/Button';

export default function SubmittedResponseLink({
  responseId,
}: {
  responseId: string;
}) {
  const link = useLinkProps({
    screen: 'ResponseDetail',
    params: { responseId },
  });
  return <Button variant="text" label="View response" {...link} />;
}
