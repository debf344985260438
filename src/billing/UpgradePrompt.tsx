import { PREMIUM_MESSAGES, type PremiumFeature } from '@inkfield/core';
import { useNavigation } from '@react-navigation/native';
import AppText from '../components/AppText';
import Button from '../components/Button';
import Sheet from '../components/Sheet';

interface UpgradePromptProps {
  feature: PremiumFeature;
  onClose: () => void;
}

export default function UpgradePrompt({
  feature,
  onClose,
}: UpgradePromptProps) {
  const navigation = useNavigation();
  const openCheckout = (): void => {
    onClose();
    navigation.navigate('Checkout', { feature });
  };
  return (
    <Sheet
      title="Upgrade to Premium"
      onClose={onClose}
      actions={
        <>
          <Button variant="text" label="Not now" onPress={onClose} />
          <Button icon="premium" label="Upgrade" onPress={openCheckout} />
        </>
      }
    >
      <AppText color="onSurfaceVariant">{PREMIUM_MESSAGES[feature]}</AppText>
    </Sheet>
  );
}
