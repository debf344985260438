import {
  listRecordEntries,
  type RecordAnswer,
  type ResponseDetail,
} from '@inkfield/core';
import { useMemo, useState } from 'react';
import { FlatList, View } from 'react-native';
import { useGetResponseQuery } from '../api/responses';
import QueryBoundary from '../components/QueryBoundary';
import { defineStyles, RADII, SIZES, SPACING } from '../theme';
import DeleteAction from './DeleteAction';
import PhotoViewer from './PhotoViewer';
import RecordEntryView from './RecordEntryView';
import RecordHeader from './RecordHeader';
import SharingActions from './SharingActions';

/** A record of up to this many questions is rendered whole, so that the browser's Find covers it. */
const INITIAL_ENTRY_COUNT = 150;

interface ResponseDocumentProps {
  response: ResponseDetail;
  onDeleted: () => void;
}

function ResponseDocument({ response, onDeleted }: ResponseDocumentProps) {
  const styles = useStyles();
  const entries = useMemo(() => listRecordEntries(response), [response]);
  const [openAnswer, setOpenAnswer] = useState<RecordAnswer | null>(null);

  return (
    <>
      <FlatList
        data={entries}
        keyExtractor={entry => entry.question.id}
        renderItem={({ item }) => (
          <View style={styles.card}>
            <RecordEntryView entry={item} onOpenImage={setOpenAnswer} />
          </View>
        )}
        ListHeaderComponent={
          <>
            <SharingActions response={response} />
            <View style={[styles.card, styles.cardTop]}>
              <RecordHeader record={response} headingLevel={2} />
            </View>
          </>
        }
        ListFooterComponent={
          <>
            <View style={[styles.card, styles.cardBottom]} />
            <DeleteAction responseId={response.id} onDeleted={onDeleted} />
          </>
        }
        initialNumToRender={INITIAL_ENTRY_COUNT}
        contentContainerStyle={styles.list}
      />
      {openAnswer && (
        <PhotoViewer
          entries={entries}
          mediaId={openAnswer.mediaId}
          onSelect={setOpenAnswer}
          onClose={() => setOpenAnswer(null)}
        />
      )}
    </>
  );
}

interface ResponseViewProps {
  responseId: string;
  onDeleted: () => void;
}

/** Response Detail, as a screen's content or as the second pane of Responses. */
export default function ResponseView({
  responseId,
  onDeleted,
}: ResponseViewProps) {
  const query = useGetResponseQuery(responseId);
  return (
    <QueryBoundary query={{ ...query, data: query.currentData }}>
      {response => (
        <ResponseDocument
          key={response.id}
          response={response}
          onDeleted={onDeleted}
        />
      )}
    </QueryBoundary>
  );
}

const useStyles = defineStyles(palette => ({
  list: { padding: SPACING.md, paddingTop: SPACING.sm },
  card: {
    paddingHorizontal: SIZES.cardPadding,
    backgroundColor: palette.surface,
  },
  cardTop: {
    paddingTop: SIZES.cardPadding,
    borderTopLeftRadius: RADII.card,
    borderTopRightRadius: RADII.card,
  },
  // The negative margin covers the last entry's divider.
  cardBottom: {
    height: RADII.card,
    marginTop: -SPACING.sm,
    borderBottomLeftRadius: RADII.card,
    borderBottomRightRadius: RADII.card,
  },
}));
