import Screen from '../components/Screen';
import type { ScreenProps } from '../navigation/types';
import { useGoBack } from '../navigation/useGoBack';
import ResponseView from '../records/ResponseView';

export default function ResponseDetailScreen({
  route,
}: ScreenProps<'ResponseDetail'>) {
  const goBack = useGoBack();
  return (
    <Screen title="Response" isScrollable={false}>
      <ResponseView responseId={route.params.responseId} onDeleted={goBack} />
    </Screen>
  );
}
