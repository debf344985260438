import {
  DAILY_CHART_TITLE,
  formatCalendarDate,
  formatCount,
  type DayCount,
} from '@inkfield/core';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '../components/AppText';
import Button from '../components/Button';
import Card from '../components/Card';
import IconButton from '../components/IconButton';
import Row from '../components/Row';
import Sheet from '../components/Sheet';
import { SPACING } from '../theme';
import DailyChart from './DailyChart';

const DAYS_PER_PAGE = 92;

interface DaysProps {
  days: readonly DayCount[];
}

function DayList({ days }: DaysProps) {
  const [visibleCount, setVisibleCount] = useState(DAYS_PER_PAGE);
  return (
    <>
      <View role="list" tabIndex={0} aria-label={DAILY_CHART_TITLE}>
        {days
          .slice(-visibleCount)
          .reverse()
          .map(({ date, responseCount }) => (
            <Row key={date} accessible role="listitem" style={styles.day}>
              <AppText>{formatCalendarDate(date)}</AppText>
              <AppText color="onSurfaceVariant">
                {formatCount(responseCount, 'response')}
              </AppText>
            </Row>
          ))}
      </View>
      {visibleCount < days.length && (
        <Button
          variant="text"
          label="Show earlier days"
          onPress={() => setVisibleCount(visibleCount + DAYS_PER_PAGE)}
        />
      )}
    </>
  );
}

export default function DailyChartCard({ days }: DaysProps) {
  const [isListOpen, setIsListOpen] = useState(false);
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <AppText variant="section" headingLevel={3} style={styles.title}>
          {DAILY_CHART_TITLE}
        </AppText>
        <IconButton
          icon="longText"
          label="Show the days as a list"
          onPress={() => setIsListOpen(true)}
        />
      </View>
      <DailyChart days={days} />
      {isListOpen && (
        <Sheet title={DAILY_CHART_TITLE} onClose={() => setIsListOpen(false)}>
          <DayList days={days} />
        </Sheet>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingTop: SPACING.sm },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    marginRight: -SPACING.sm,
  },
  title: { flex: 1 },
  day: { justifyContent: 'space-between', paddingVertical: SPACING.sm },
});
