import type { Template } from '@inkfield/core';
import { useGetAccountQuery } from '../api/account';
import { useSetResponseNotificationsMutation } from '../api/templates';
import { useCodeDialog } from '../auth/useCodeDialog';
import Banner from '../components/Banner';
import Button from '../components/Button';
import Card from '../components/Card';
import ErrorBanner from '../components/ErrorBanner';
import SwitchRow from '../components/SwitchRow';

export default function NotificationSetting({
  template: { id, notifyOnResponse },
}: {
  template: Template;
}) {
  const [setNotifications, { error }] = useSetResponseNotificationsMutation();
  const { data: user } = useGetAccountQuery();
  const toggleNotifications = (): void =>
    void setNotifications({ id, notifyOnResponse: !notifyOnResponse });
  const codeDialog = useCodeDialog(user?.email ?? '', toggleNotifications);
  return (
    <Card>
      <SwitchRow
        label="E-mail me new responses"
        hint="Each comes with its PDF. Several in a row come as one e-mail."
        value={notifyOnResponse}
        onChange={toggleNotifications}
      />
      {error?.code === 'email_unverified' ? (
        <Banner icon="mail" message={error.message ?? ''}>
          <Button variant="text" label="Verify" {...codeDialog.buttonProps} />
        </Banner>
      ) : (
        <ErrorBanner error={error} onRetry={toggleNotifications} />
      )}
      {codeDialog.element}
    </Card>
  );
}
