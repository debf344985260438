import { formatBytes, LIMITS } from '@inkfield/core';
import { useState } from 'react';
import {
  usePlan,
  useRemoveLogoMutation,
  useUploadLogoMutation,
} from '../api/account';
import UpgradePrompt from '../billing/UpgradePrompt';
import Banner from '../components/Banner';
import Button from '../components/Button';
import ConfirmDialog from '../components/ConfirmDialog';
import OwnerLogo from '../components/OwnerLogo';
import Row from '../components/Row';
import { CaptureError, PermissionDeniedError } from '../platform/capture';
import { useAppServices } from '../platform/ServicesContext';
import SettingsCard from './SettingsCard';

export default function LogoCard({ logoUrl }: { logoUrl: string | null }) {
  const { capture } = useAppServices();
  const isPremium = usePlan() === 'premium';
  const [uploadLogo, upload] = useUploadLogoMutation();
  const [removeLogo, removal] = useRemoveLogoMutation();
  const [error, setError] = useState<{ message?: string }>();
  const [openDialog, setOpenDialog] = useState<'upgrade' | 'remove' | null>(
    null,
  );
  const closeDialog = (): void => setOpenDialog(null);

  const pickLogo = async (): Promise<void> => {
    setError(undefined);
    try {
      const image = await capture.pickImage();
      if (image && image.bytes > LIMITS.logoBytes) {
        setError({
          message: `This image is ${formatBytes(image.bytes)}. Choose one of up to ${formatBytes(LIMITS.logoBytes)}.`,
        });
      } else if (image) {
        setError((await uploadLogo(image)).error);
      }
    } catch (pickError) {
      setError(
        pickError instanceof CaptureError
          ? pickError
          : { message: 'This image could not be opened. Choose another.' },
      );
    }
  };

  return (
    <SettingsCard
      title="Logo"
      description={
        isPremium
          ? 'Shown on your fill pages, record pages and PDFs.'
          : `With Premium, your logo is shown on fill pages, record pages and PDFs.${logoUrl ? ' Until then it is kept here.' : ''}`
      }
    >
      <OwnerLogo logoUrl={logoUrl} />
      {!!error?.message && (
        <Banner tone="error" message={error.message}>
          {error instanceof PermissionDeniedError && capture.openSettings && (
            <Button
              variant="destructiveText"
              label="Open settings"
              onPress={() => void capture.openSettings?.()}
            />
          )}
        </Banner>
      )}
      <Row>
        <Button
          variant="tonal"
          icon={isPremium ? 'image' : 'lock'}
          label={logoUrl ? 'Replace logo' : 'Upload logo'}
          isLoading={upload.isLoading}
          onPress={() =>
            isPremium ? void pickLogo() : setOpenDialog('upgrade')
          }
        />
        {!!logoUrl && (
          <Button
            variant="destructiveText"
            label="Remove logo"
            onPress={() => setOpenDialog('remove')}
          />
        )}
      </Row>
      {openDialog === 'upgrade' && (
        <UpgradePrompt feature="logo" onClose={closeDialog} />
      )}
      {openDialog === 'remove' && (
        <ConfirmDialog
          title="Remove your logo?"
          message="Your fill pages, record pages and PDFs will have no logo until you upload another."
          confirmLabel="Remove"
          isDestructive
          isLoading={removal.isLoading}
          errorMessage={removal.error?.message}
          onConfirm={() =>
            void removeLogo().then(({ data }) => data && closeDialog())
          }
          onClose={closeDialog}
        />
      )}
    </SettingsCard>
  );
}
