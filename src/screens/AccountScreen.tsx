import { useGetAccountQuery } from '../api/account';
import QueryBoundary from '../components/QueryBoundary';
import Screen from '../components/Screen';
import EmailCard from '../settings/EmailCard';
import NameCard from '../settings/NameCard';
import PasswordCard from '../settings/PasswordCard';

export default function AccountScreen() {
  const accountQuery = useGetAccountQuery();
  return (
    <Screen title="Account">
      <QueryBoundary query={accountQuery}>
        {user => (
          <>
            <NameCard displayName={user.displayName} />
            <EmailCard user={user} />
            <PasswordCard user={user} />
          </>
        )}
      </QueryBoundary>
    </Screen>
  );
}
