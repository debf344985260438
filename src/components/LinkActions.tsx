import { useAppServices } from '../platform/ServicesContext';
import { defineStyles, RADII, SPACING } from '../theme';
import { useState } from 'react';
import AppText from './AppText';
import Button from './Button';
import FieldError from './FieldError';
import Row from './Row';

/** Shows `url` with Copy and the system share sheet. */
export default function LinkActions({
  url,
  title,
}: {
  url: string;
  title: string;
}) {
  const styles = useStyles();
  const { sharing } = useAppServices();
  const [outcome, setOutcome] = useState<'copied' | 'failed'>();
  const reportFailure = (): void => setOutcome('failed');
  return (
    <>
      <AppText selectable style={styles.url}>
        {url}
      </AppText>
      <Row>
        <Button
          icon={outcome === 'copied' ? 'check' : 'copy'}
          label={outcome === 'copied' ? 'Copied' : 'Copy'}
          aria-live="polite"
          onPress={() =>
            void sharing
              .copyText(url)
              .then(() => setOutcome('copied'), reportFailure)
          }
          style={styles.button}
        />
        {sharing.hasShareSheet && (
          <Button
            variant="tonal"
            icon="share"
            label="Share"
            onPress={() =>
              void sharing.shareLink({ url, title }).catch(reportFailure)
            }
            style={styles.button}
          />
        )}
      </Row>
      {outcome === 'failed' && (
        <FieldError message="This device did not allow that. Select the link and copy it." />
      )}
    </>
  );
}

const useStyles = defineStyles(palette => ({
  url: {
    padding: SPACING.md,
    borderRadius: RADII.input,
    overflow: 'hidden',
    backgroundColor: palette.surfaceVariant,
  },
  button: { flexGrow: 1 },
}));
