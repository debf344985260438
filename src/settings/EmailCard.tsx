import type { User } from '@inkfield/core';
import { useCodeDialog } from '../auth/useCodeDialog';
import AppText from '../components/AppText';
import Button from '../components/Button';
import Chip from '../components/Chip';
import Row from '../components/Row';
import SettingsCard from './SettingsCard';

export default function EmailCard({
  user: { email, isEmailVerified },
}: {
  user: User;
}) {
  const codeDialog = useCodeDialog(email);
  return (
    <SettingsCard
      title="E-mail address"
      description={
        isEmailVerified
          ? 'Sign-in codes and replies from support go here.'
          : 'Verify this address to have new responses mailed to you.'
      }
      chip={
        isEmailVerified ? (
          <Chip tone="success" label="Verified" />
        ) : (
          <Chip label="Not verified" />
        )
      }
    >
      <AppText selectable>{email}</AppText>
      {codeDialog.element}
      {!isEmailVerified && (
        <Row>
          <Button
            variant="tonal"
            icon="mail"
            label="Verify address"
            {...codeDialog.buttonProps}
          />
        </Row>
      )}
    </SettingsCard>
  );
}
