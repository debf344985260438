import {
  formatCalendarDate,
  getCalendarDate,
  LIMITS,
  type User,
} from '@inkfield/core';
import { useNavigation } from '@react-navigation/native';
import { usePlan } from '../api/account';
import ManageSubscriptionButton from '../billing/ManageSubscriptionButton';
import { STORES } from '../billing/stores';
import Button from '../components/Button';
import Chip from '../components/Chip';
import Row from '../components/Row';
import SettingsCard from './SettingsCard';

function describePlan(
  { planRenewsAt, renewingStoreName }: User,
  isPremium: boolean,
): string {
  if (!isPremium) {
    return renewingStoreName
      ? `Your ${STORES[renewingStoreName].label} subscription has not renewed. Check its payment method, or resume it.`
      : `Up to ${LIMITS.freeQuestionCount} questions in each form or survey. Premium removes the limit, lets you edit after sharing, and adds your logo.`;
  }
  const benefits = 'Unlimited questions, editing after sharing, and your logo.';
  return planRenewsAt
    ? `${benefits} ${renewingStoreName ? 'Renews' : 'Ends'} ${formatCalendarDate(getCalendarDate(new Date(planRenewsAt)))}.`
    : benefits;
}

export default function PlanCard({ user }: { user: User }) {
  const navigation = useNavigation();
  const isPremium = usePlan() === 'premium';
  const { renewingStoreName } = user;
  return (
    <SettingsCard
      title="Plan"
      description={describePlan(user, isPremium)}
      chip={
        isPremium ? <Chip tone="info" label="Premium" /> : <Chip label="Free" />
      }
    >
      {(!isPremium || renewingStoreName) && (
        <Row>
          {!isPremium && (
            <Button
              icon="premium"
              label="Upgrade"
              onPress={() => navigation.navigate('Checkout')}
            />
          )}
          {renewingStoreName && (
            <ManageSubscriptionButton storeName={renewingStoreName} />
          )}
        </Row>
      )}
    </SettingsCard>
  );
}
