import type { ResponseDetail } from '@inkfield/core';
import { useState } from 'react';
import {
  useCreateSecureLinkMutation,
  useRevokeSecureLinkMutation,
} from '../api/responses';
import AppText from '../components/AppText';
import Banner from '../components/Banner';
import Button from '../components/Button';
import ErrorBanner from '../components/ErrorBanner';
import LinkActions from '../components/LinkActions';
import Sheet from '../components/Sheet';

interface RevokeControlProps {
  isLoading: boolean;
  onRevoke: () => void;
}

// The confirmation is inline, because iOS cannot present a second modal beside the sheet's.
function RevokeControl({ isLoading, onRevoke }: RevokeControlProps) {
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      {isConfirming && (
        <Banner
          tone="error"
          message="The page, its media and its PDF will stop opening for everyone who has this link."
        />
      )}
      <Button
        variant={isConfirming ? 'destructive' : 'destructiveText'}
        icon="lock"
        label={isConfirming ? 'Revoke' : 'Revoke link'}
        isLoading={isConfirming && isLoading}
        onPress={isConfirming ? onRevoke : () => setIsConfirming(true)}
      />
      {isConfirming && (
        <Button
          variant="text"
          label="Keep link"
          onPress={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

interface SecureLinkSheetProps {
  response: ResponseDetail;
  onClose: () => void;
}

export default function SecureLinkSheet({
  response,
  onClose,
}: SecureLinkSheetProps) {
  const [createSecureLink, creation] = useCreateSecureLinkMutation();
  const [revokeSecureLink, revocation] = useRevokeSecureLinkMutation();
  // The mutations' results apply at once, while `response` is still being fetched again.
  const { secureToken, url } = creation.data ?? {
    secureToken: response.secureToken,
    url: response.secureUrl,
  };
  const revokedToken = revocation.isSuccess && revocation.originalArgs;
  const createLink = (): void => void createSecureLink(response.id);

  return (
    <Sheet title="Secure Link" onClose={onClose}>
      <AppText color="onSurfaceVariant">
        Anyone with the link can read this one record and download its PDF,
        until you revoke it.
      </AppText>
      {secureToken && url && secureToken !== revokedToken ? (
        <>
          <LinkActions url={url} title={response.title} />
          <ErrorBanner
            error={revocation.error}
            onRetry={() => revokeSecureLink(secureToken)}
          />
          <RevokeControl
            isLoading={revocation.isLoading}
            onRevoke={() => void revokeSecureLink(secureToken)}
          />
        </>
      ) : (
        <>
          {(revocation.isSuccess || response.secureLinkRevoked) && (
            <Banner
              icon="lock"
              message="The link was revoked. A new link will have a new address."
            />
          )}
          <ErrorBanner error={creation.error} onRetry={createLink} />
          <Button
            icon="link"
            label="Create link"
            isLoading={creation.isLoading}
            onPress={createLink}
          />
        </>
      )}
    </Sheet>
  );
}
