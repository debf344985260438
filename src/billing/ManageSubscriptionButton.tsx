import type { StoreName } from '@inkfield/core';
import { Linking } from 'react-native';
import Button from '../components/Button';
import { STORES } from './stores';

export default function ManageSubscriptionButton({
  storeName,
}: {
  storeName: StoreName;
}) {
  return (
    <Button
      variant="outlined"
      label="Manage subscription"
      onPress={() => void Linking.openURL(STORES[storeName].subscriptionsUrl)}
    />
  );
}
