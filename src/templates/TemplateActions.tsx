import { canEditTemplate, formatNumber, type Template } from '@inkfield/core';
import {
  StackActions,
  useLinkProps,
  useNavigation,
} from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { usePlan } from '../api/account';
import UpgradePrompt from '../billing/UpgradePrompt';
import Button from '../components/Button';
import Chip from '../components/Chip';
import ErrorBanner from '../components/ErrorBanner';
import ListRow from '../components/ListRow';
import MenuCard from '../components/MenuCard';
import Row from '../components/Row';
import { useSnackbar } from '../components/Snackbar';
import DeleteTemplateDialog from './DeleteTemplateDialog';
import { useTemplateAction } from './useTemplateAction';

export default function TemplateActions({ template }: { template: Template }) {
  const { id: templateId, kind } = template;
  const navigation = useNavigation();
  const showSnackbar = useSnackbar();
  const plan = usePlan();
  const params = { templateId };
  const fillLink = useLinkProps({ screen: 'Fill', params });
  const shareLink = useLinkProps({ screen: 'Share', params });
  const responsesLink = useLinkProps({ screen: 'Responses', params });
  const analyticsLink = useLinkProps({ screen: 'Analytics', params });
  const duplication = useTemplateAction(templateId, 'duplicate');
  const [openDialog, setOpenDialog] = useState<'upgrade' | 'delete' | null>(
    null,
  );
  const closeDialog = (): void => setOpenDialog(null);
  const isLocked = plan !== undefined && !canEditTemplate(plan, template);

  const duplicateTemplate = async (): Promise<void> => {
    const copy = await duplication.runAction();
    if (copy) {
      showSnackbar({ message: `The ${kind} has been duplicated.` });
      navigation.dispatch(
        StackActions.replace('TemplateDetail', { templateId: copy.id }),
      );
    }
  };

  return (
    <>
      <Row>
        <Button
          isLarge
          icon="fill"
          label="Fill"
          {...fillLink}
          style={styles.button}
        />
        <Button
          isLarge
          variant="tonal"
          icon="share"
          label="Share"
          {...shareLink}
          style={styles.button}
        />
      </Row>
      <MenuCard>
        <ListRow icon="responses" title="Responses" {...responsesLink}>
          <Chip tone="info" label={formatNumber(template.responseCount)} />
        </ListRow>
        {kind === 'survey' && (
          <ListRow icon="survey" title="Analytics" {...analyticsLink} />
        )}
        <ListRow
          icon="edit"
          title="Edit"
          onPress={() =>
            isLocked
              ? setOpenDialog('upgrade')
              : navigation.navigate('TemplateBuilder', params)
          }
        >
          {isLocked && <Chip label="Premium" />}
        </ListRow>
        <ListRow
          icon="copy"
          title="Duplicate"
          disabled={duplication.isLoading}
          onPress={() => void duplicateTemplate()}
        />
        <ListRow
          icon="delete"
          title="Delete"
          isDestructive
          onPress={() => setOpenDialog('delete')}
        />
      </MenuCard>
      {duplication.error?.code === 'question_limit' ? (
        <UpgradePrompt feature="questions" onClose={duplication.clearError} />
      ) : (
        <ErrorBanner error={duplication.error} onRetry={duplicateTemplate} />
      )}
      {openDialog === 'upgrade' && (
        <UpgradePrompt feature="sharedEditing" onClose={closeDialog} />
      )}
      {openDialog === 'delete' && (
        <DeleteTemplateDialog template={template} onClose={closeDialog} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, flexBasis: 120 },
});
