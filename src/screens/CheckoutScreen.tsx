import { useGetAccountQuery } from '../api/account';
import CheckoutFlow from '../billing/CheckoutFlow';
import QueryBoundary from '../components/QueryBoundary';
import Screen from '../components/Screen';
import type { ScreenProps } from '../navigation/types';

export default function CheckoutScreen({ route }: ScreenProps<'Checkout'>) {
  const accountQuery = useGetAccountQuery();
  return (
    <Screen title="Upgrade" isScrollable={false}>
      <QueryBoundary query={accountQuery}>
        {user => (
          <CheckoutFlow userId={user.id} feature={route.params?.feature} />
        )}
      </QueryBoundary>
    </Screen>
  );
}
