import { useListTicketsQuery } from '../api/support';
import AppText from '../components/AppText';
import QueryBoundary from '../components/QueryBoundary';
import Screen from '../components/Screen';
import SettingsCard from '../settings/SettingsCard';
import SupportForm from '../settings/SupportForm';
import TicketCard from '../settings/TicketCard';

export default function SupportScreen() {
  const ticketsQuery = useListTicketsQuery();
  return (
    <Screen title="Contact Support">
      <SettingsCard
        title="How can we help?"
        description="We reply within 24 hours, to your account’s e-mail address."
      >
        <SupportForm />
      </SettingsCard>
      <AppText variant="section" headingLevel={2}>
        Your messages
      </AppText>
      <QueryBoundary query={ticketsQuery}>
        {tickets =>
          tickets.length > 0 ? (
            tickets.map(ticket => (
              <TicketCard key={ticket.id} ticket={ticket} />
            ))
          ) : (
            <AppText color="onSurfaceVariant">
              Messages that you send appear here, with our replies.
            </AppText>
          )
        }
      </QueryBoundary>
    </Screen>
  );
}
