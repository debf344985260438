import { useMemo } from 'react';
import { useGetSharedFormQuery } from '../api/templates';
import FormScreen from '../fill/FormScreen';
import type { ScreenProps } from '../navigation/types';

export default function SharedFillScreen({
  navigation,
  route,
}: ScreenProps<'SharedFill'>) {
  const { shareSlug, responseId } = route.params;
  const query = useGetSharedFormQuery(shareSlug);
  const target = useMemo(() => ({ shareSlug }), [shareSlug]);
  return (
    <FormScreen
      // Opening another link changes the parameters of this screen.
      key={shareSlug}
      target={target}
      query={{ ...query, data: query.currentData }}
      responseId={responseId}
      onResponseChange={id => navigation.setParams({ responseId: id })}
    />
  );
}
