import type { Template } from '@inkfield/core';
import { useLinkProps } from '@react-navigation/native';
import { useSetResponseNotificationsMutation } from '../api/templates';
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
  const accountLink = useLinkProps({ screen: 'Account' });
  const toggleNotifications = (): void =>
    void setNotifications({ id, notifyOnResponse: !notifyOnResponse });
  return (
    <Card>
      <SwitchRow
        label="E-mail me new responses"
        hint="Each comes with its PDF. Bursts are combined into one e-mail."
        value={notifyOnResponse}
        onChange={toggleNotifications}
      />
      {error?.code === 'email_unverified' ? (
        <Banner icon="mail" message={error.message ?? ''}>
          <Button variant="text" label="Verify" {...accountLink} />
        </Banner>
      ) : (
        <ErrorBanner error={error} onRetry={toggleNotifications} />
      )}
    </Card>
  );
}
