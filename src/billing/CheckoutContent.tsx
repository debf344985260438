import {
  LIMITS,
  PREMIUM_FEATURES,
  PREMIUM_MESSAGES,
  type CheckoutPageProps,
  type PremiumFeature,
} from '@inkfield/core';
import { View } from 'react-native';
import AppIcon, { type AppIconName } from '../components/AppIcon';
import AppText from '../components/AppText';
import Banner from '../components/Banner';
import Button from '../components/Button';
import Card from '../components/Card';
import { defineStyles, RADII, SIZES, SPACING } from '../theme';
import type { CheckoutAction } from './checkoutActions';

const BENEFITS: Record<
  PremiumFeature,
  { icon: AppIconName; title: string; detail: string }
> = {
  questions: {
    icon: 'form',
    title: 'Unlimited questions',
    detail: `The free plan stops at ${LIMITS.freeQuestionCount}.`,
  },
  sharedEditing: {
    icon: 'edit',
    title: 'Edit after sharing',
    detail: 'The link and earlier answers stay as they are.',
  },
  logo: {
    icon: 'image',
    title: 'Your own logo',
    detail: 'On fill pages, record pages and PDFs.',
  },
};

interface CheckoutContentProps extends CheckoutPageProps {
  /** Absent on the server's page, whose script finds the buttons by ID. */
  onAction?: (action: CheckoutAction) => void;
}

export default function CheckoutContent({
  feature,
  priceText,
  onAction,
}: CheckoutContentProps) {
  const styles = useStyles();
  const bindAction = (action: CheckoutAction) => ({
    id: action,
    onPress: () => onAction?.(action),
  });
  return (
    <View style={styles.column}>
      <View style={styles.heading}>
        <View style={styles.emblem}>
          <AppIcon name="premium" color="onPrimaryContainer" size={32} />
        </View>
        <AppText variant="pageTitle" headingLevel={onAction ? 2 : 1} isCentered>
          Inkfield Premium
        </AppText>
        <AppText color="onSurfaceVariant" isCentered>
          {feature
            ? PREMIUM_MESSAGES[feature]
            : 'One subscription for your account, on every device.'}
        </AppText>
      </View>
      <Card role="list">
        {PREMIUM_FEATURES.map(name => (
          <View key={name} role="listitem" style={styles.benefit}>
            <AppIcon name={BENEFITS[name].icon} color="primary" />
            <View style={styles.benefitText}>
              <AppText variant="strong">{BENEFITS[name].title}</AppText>
              <AppText variant="hint" color="onSurfaceVariant">
                {BENEFITS[name].detail}
              </AppText>
            </View>
          </View>
        ))}
      </Card>
      {priceText ? (
        <View style={styles.offer}>
          <AppText variant="emptyTitle" isCentered>
            {priceText}
          </AppText>
          <Button isLarge label="Subscribe" {...bindAction('purchase')} />
          <Button
            variant="text"
            label="Restore purchase"
            {...bindAction('restore')}
          />
          <AppText variant="caption" color="onSurfaceVariant" isCentered>
            Charged to your store account, and renewed automatically until you
            cancel there. If you cancel, you keep every form and answer.
          </AppText>
        </View>
      ) : (
        <Banner message="Premium is bought in the Inkfield app for iPhone or Android. Sign in there, open Settings and tap Upgrade. It then applies everywhere, including this browser." />
      )}
    </View>
  );
}

const useStyles = defineStyles(palette => ({
  column: {
    width: '100%',
    maxWidth: SIZES.narrowColumn,
    alignSelf: 'center',
    gap: SPACING.md,
  },
  heading: { alignItems: 'center', gap: SPACING.sm },
  emblem: {
    padding: SPACING.md,
    borderRadius: RADII.panel,
    backgroundColor: palette.primaryContainer,
  },
  benefit: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  benefitText: { flex: 1 },
  offer: { gap: SPACING.sm },
}));
