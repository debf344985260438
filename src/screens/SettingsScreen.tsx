import { LIMITS } from '@inkfield/core';
import { useLinkProps } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useGetAccountQuery } from '../api/account';
import AppIcon from '../components/AppIcon';
import Card from '../components/Card';
import ListRow from '../components/ListRow';
import QueryBoundary from '../components/QueryBoundary';
import Screen from '../components/Screen';
import DeleteAccountDialog from '../settings/DeleteAccountDialog';
import LogoCard from '../settings/LogoCard';
import PlanCard from '../settings/PlanCard';
import SignOutDialog from '../settings/SignOutDialog';
import { SPACING } from '../theme';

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
      <Card style={styles.menu}>
        <ListRow
          icon="account"
          title="Account"
          subtitle={user?.email}
          {...accountLink}
        >
          {chevron}
        </ListRow>
      </Card>
      <QueryBoundary query={accountQuery}>
        {account => (
          <>
            <PlanCard user={account} />
            <LogoCard logoUrl={account.logoUrl} />
          </>
        )}
      </QueryBoundary>
      <Card style={styles.menu}>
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
      </Card>
      <Card style={styles.menu}>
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
      </Card>
      {openDialog === 'signOut' && <SignOutDialog onClose={closeDialog} />}
      {openDialog === 'delete' && user && (
        <DeleteAccountDialog user={user} onClose={closeDialog} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ menu: { gap: 0, padding: SPACING.xs } });
