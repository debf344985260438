import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useLinkProps } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useListTemplatesQuery } from '../api/templates';
import OpenLinkDialog from '../auth/OpenLinkDialog';
import Badge from '../components/Badge';
import Button from '../components/Button';
import IconButton from '../components/IconButton';
import QueryBoundary from '../components/QueryBoundary';
import Screen from '../components/Screen';
import type { HomeTabRoutes } from '../navigation/types';
import { useRefetchOnFocus } from '../navigation/useRefetchOnFocus';
import { useUnsentLink } from '../navigation/useUnsentLink';
import TemplateList from '../templates/TemplateList';
import { SPACING } from '../theme';
import { useIsWide } from '../theme/useIsWide';

export default function HomeScreen({
  route,
}: BottomTabScreenProps<HomeTabRoutes>) {
  const kind = route.name === 'Surveys' ? 'survey' : 'form';
  const isWide = useIsWide();
  const query = useListTemplatesQuery();
  const newTemplateLink = useLinkProps({
    screen: 'NewTemplate',
    params: { kind },
  });
  const settingsLink = useLinkProps({ screen: 'Settings' });
  const { unsentCount, unsentLink } = useUnsentLink();
  const [isLinkDialogOpen, setIsLinkDialogOpen] = useState(false);
  useRefetchOnFocus(query);

  const openLinkProps = {
    icon: 'link',
    label: 'Open a form link',
    onPress: () => setIsLinkDialogOpen(true),
  } as const;
  const actions = isWide ? (
    <>
      <Button variant="text" {...openLinkProps} />
      <Button
        icon="add"
        label={`New ${kind}`}
        {...newTemplateLink}
        style={styles.headerButton}
      />
    </>
  ) : (
    <>
      <IconButton {...openLinkProps} />
      <IconButton icon="upload" label="Unsent" {...unsentLink}>
        <Badge count={unsentCount} />
      </IconButton>
      <IconButton icon="settings" label="Settings" {...settingsLink} />
    </>
  );

  return (
    <Screen
      title={route.name}
      actions={actions}
      width="wideColumn"
      isTab
      isScrollable={false}
    >
      <QueryBoundary query={query}>
        {templates => (
          <TemplateList
            kind={kind}
            templates={templates.filter(template => template.kind === kind)}
            onRefresh={query.refetch}
          />
        )}
      </QueryBoundary>
      {!isWide && (
        <Button
          isLarge
          icon="add"
          label={`New ${kind}`}
          {...newTemplateLink}
          style={styles.floatingButton}
        />
      )}
      {isLinkDialogOpen && (
        <OpenLinkDialog onClose={() => setIsLinkDialogOpen(false)} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  headerButton: { marginHorizontal: SPACING.sm },
  floatingButton: {
    position: 'absolute',
    right: SPACING.md,
    bottom: SPACING.md,
  },
});
