import type { PremiumFeature } from '@inkfield/core';
import { useLinkProps, useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { usePlan } from '../api/account';
import { useGetOfferQuery } from '../api/billing';
import Banner from '../components/Banner';
import Button from '../components/Button';
import EmptyState from '../components/EmptyState';
import QueryBoundary from '../components/QueryBoundary';
import { useSnackbar } from '../components/Snackbar';
import { useGoBack } from '../navigation/useGoBack';
import { SPACING } from '../theme';
import CheckoutView from './CheckoutView';
import { STORES } from './stores';
import { useCheckout } from './useCheckout';

interface CheckoutFlowProps {
  userId: string;
  feature?: PremiumFeature;
}

export default function CheckoutFlow({ userId, feature }: CheckoutFlowProps) {
  const navigation = useNavigation();
  const goBack = useGoBack();
  const showSnackbar = useSnackbar();
  const supportLink = useLinkProps({ screen: 'Support' });
  const plan = usePlan();
  const offerQuery = useGetOfferQuery();
  const { runAction, isBusy, notice } = useCheckout(userId, message => {
    showSnackbar({ message });
    if (navigation.isFocused()) {
      goBack();
    }
  });

  if (plan === 'premium' && !isBusy) {
    return (
      <EmptyState
        icon="premium"
        title="You have Premium"
        message="It applies on every device where you sign in."
      >
        <Button label="Continue" onPress={goBack} />
      </EmptyState>
    );
  }
  return (
    <>
      {isBusy && (
        <Banner message="Waiting for the store…" style={styles.banner} />
      )}
      {notice && <Banner {...notice} style={styles.banner} />}
      <QueryBoundary query={offerQuery}>
        {offer =>
          offer && !offer.isAccepted ? (
            <EmptyState
              icon="premium"
              title="Purchases are off"
              message={`This Inkfield server does not take ${STORES[offer.storeName].label} purchases. Support can turn on Premium for you.`}
            >
              <Button label="Contact Support" {...supportLink} />
            </EmptyState>
          ) : (
            <CheckoutView
              feature={feature}
              priceText={offer?.priceText}
              onAction={action => void runAction(action)}
            />
          )
        }
      </QueryBoundary>
    </>
  );
}

const styles = StyleSheet.create({ banner: { marginHorizontal: SPACING.md } });
