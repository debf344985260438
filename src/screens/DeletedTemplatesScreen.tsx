import { LIMITS } from '@inkfield/core';
import { FlatList, StyleSheet } from 'react-native';
import { useListDeletedTemplatesQuery } from '../api/templates';
import AppText from '../components/AppText';
import EmptyState from '../components/EmptyState';
import QueryBoundary from '../components/QueryBoundary';
import Screen from '../components/Screen';
import DeletedTemplateCard from '../settings/DeletedTemplateCard';
import { SPACING } from '../theme';

const RETENTION_MESSAGE = `A deleted form or survey can be restored, with its responses and links, for ${LIMITS.deletedTemplateRetentionDays} days. After that it is removed for good.`;

export default function DeletedTemplatesScreen() {
  const templatesQuery = useListDeletedTemplatesQuery();
  return (
    <Screen title="Recently deleted" isScrollable={false}>
      <QueryBoundary query={templatesQuery}>
        {templates =>
          templates.length > 0 ? (
            <FlatList
              data={templates}
              renderItem={({ item }) => <DeletedTemplateCard template={item} />}
              ListHeaderComponent={
                <AppText variant="hint" color="onSurfaceVariant">
                  {RETENTION_MESSAGE}
                </AppText>
              }
              contentContainerStyle={styles.list}
            />
          ) : (
            <EmptyState
              icon="delete"
              title="Nothing to restore"
              message={RETENTION_MESSAGE}
            />
          )
        }
      </QueryBoundary>
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.md, padding: SPACING.md, paddingTop: SPACING.sm },
});
