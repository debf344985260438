import { StyleSheet, View } from 'react-native';
import AppText from '../components/AppText';
import Banner from '../components/Banner';
import Button from '../components/Button';
import Dialog from '../components/Dialog';
import ListRow from '../components/ListRow';
import { SPACING } from '../theme';
import type { TemplateSaving } from './state/useTemplateSaving';

interface SaveFailureNoticeProps {
  saving: TemplateSaving;
  onDiscardEdits: () => void;
}

export default function SaveFailureNotice({
  saving: { failure, clearFailure, saveTemplate },
  onDiscardEdits,
}: SaveFailureNoticeProps) {
  if (!failure || failure.code === 'question_limit') {
    return null;
  }
  const { code, message = 'Something went wrong.', intent, target } = failure;
  const saveCopy = (): void => void saveTemplate('save', 'copy');

  if (code === 'version_conflict') {
    return (
      <Dialog title="There is a newer version" onClose={clearFailure}>
        <AppText color="onSurfaceVariant">
          {`${message} Your edits are still here.`}
        </AppText>
        <View style={styles.choices}>
          <ListRow
            icon="copy"
            title="Keep both"
            subtitle="Saves your edits as a separate copy."
            onPress={saveCopy}
          />
          <ListRow
            icon="upload"
            title="Keep mine"
            subtitle="Replaces the newer version."
            onPress={() => void saveTemplate(intent, 'latest')}
          />
          <ListRow
            icon="delete"
            title="Discard mine"
            subtitle="Opens the newer version. Your edits are lost."
            isDestructive
            onPress={() => {
              clearFailure();
              onDiscardEdits();
            }}
          />
        </View>
      </Dialog>
    );
  }
  return (
    <Banner tone="error" message={`${message} Your edits are still here.`}>
      {(code === 'not_found' || code === 'premium_required') && (
        <Button
          variant="destructiveText"
          label="Save as a copy"
          onPress={saveCopy}
        />
      )}
      <Button
        variant="destructiveText"
        label="Retry"
        onPress={() => void saveTemplate(intent, target)}
      />
    </Banner>
  );
}

const styles = StyleSheet.create({
  choices: { marginHorizontal: -SPACING.md },
});
