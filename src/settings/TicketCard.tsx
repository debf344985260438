import { formatDateTime, type SupportTicket } from '@inkfield/core';
import { View } from 'react-native';
import AppText from '../components/AppText';
import Card from '../components/Card';
import Chip from '../components/Chip';
import Row from '../components/Row';
import { defineStyles, RADII, SPACING } from '../theme';

export default function TicketCard({ ticket }: { ticket: SupportTicket }) {
  const styles = useStyles();
  const isAnswered = ticket.status === 'answered';
  return (
    <Card>
      <Row style={styles.header}>
        <AppText variant="hint" color="onSurfaceVariant">
          {formatDateTime(ticket.createdAt)}
        </AppText>
        {isAnswered ? (
          <Chip tone="success" label="Answered" />
        ) : (
          <Chip tone="info" label="Open" />
        )}
      </Row>
      <AppText selectable>{ticket.message}</AppText>
      {isAnswered && (
        <View style={styles.reply}>
          <AppText variant="label" color="onSurfaceVariant">
            Inkfield Support
          </AppText>
          <AppText selectable>
            {ticket.reply ?? 'We answered by e-mail.'}
          </AppText>
        </View>
      )}
    </Card>
  );
}

const useStyles = defineStyles(palette => ({
  header: { justifyContent: 'space-between' },
  reply: {
    gap: SPACING.xs,
    padding: SPACING.md,
    borderRadius: RADII.chip,
    backgroundColor: palette.surfaceVariant,
  },
}));
