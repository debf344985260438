import { LIMITS } from '@inkfield/core';
import { useLinkProps } from '@react-navigation/native';
import { useState } from 'react';
import { useGetAccountQuery } from '../api/account';
import AppIcon from '../components/AppIcon';
import ListRow from '../components/ListRow';
import MenuCard from '../components/MenuCard';
import QueryBoundary from '../components/QueryBoundary';
import Screen from '../components/Screen';
import DeleteAccountDialog from '../settings/DeleteAccountDialog';
import LogoCard from '../settings/LogoCard';
import PlanCard from '../settings/PlanCard';
import SignOutDialog from '../settings/SignOutDialog';

export default function SettingsScreen() {
  const accountQuery = useGetAccountQuery();
  const user = accountQuery.data;
  const accountLink = useLinkProps({ screen: 'Account' });
  const deletedLink = useLinkProps({ screen: 'DeletedTemplates' });
  const supportLink = useLinkProps({ screen: 'Support' });
  const [openDialog, setOpenDialog] = useState<'signOut' | 'delete' | null>(
    null,
  );
  const closeDialog = (): void => setOpenDialog(null);
  const chevron = <AppIcon name="chevronRight" size={20} />;

  return (
    <Screen title="Settings">
      <MenuCard>
        <ListRow
          icon="account"
          title="Account"
          subtitle={user?.email}
          {...accountLink}
        >
          {chevron}
        </ListRow>
      </MenuCard>
      <QueryBoundary query={accountQuery}>
        {account => (
          <>
            <PlanCard user={account} />
            <LogoCard logoUrl={account.logoUrl} />
          </>
        )}
      </QueryBoundary>
      <MenuCard>
        <ListRow
          icon="undo"
          title="Recently deleted"
          subtitle={`Kept for ${LIMITS.deletedTemplateRetentionDays} days`}
          {...deletedLink}
        >
          {chevron}
        </ListRow>
        <ListRow
          icon="support"
          title="Contact Support"
          subtitle="We reply within 24 hours"
          {...supportLink}
        >
          {chevron}
        </ListRow>
      </MenuCard>
      <MenuCard>
        <ListRow
          icon="signOut"
          title="Sign out"
          onPress={() => setOpenDialog('signOut')}
        />
        <ListRow
          icon="delete"
          title="Delete account"
          isDestructive
          disabled={!user}
          onPress={() => setOpenDialog('delete')}
        />
      </MenuCard>
      {openDialog === 'signOut' && <SignOutDialog onClose={closeDialog} />}
      {openDialog === 'delete' && user && (
        <DeleteAccountDialog user={user} onClose={closeDialog} />
      )}
    </Screen>
  );
}
