import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useToday } from '../../components/useToday';
import { clampValue } from '../../domain/geometry/clampValue';
import { getNewItemsPerDay } from '../../domain/review/reviewQueue';
import { formatDay, type CalendarDay } from '../../domain/units/calendarDay';
import { formatCount } from '../../domain/units/formatNumber';
import { useAppContext, useSetting } from '../../state/hooks';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { IconButton } from '../../ui/IconButton';
import { layout } from '../../ui/layout';
import { ListRow } from '../../ui/ListRow';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { useChangeAnnouncement } from '../../ui/useChangeAnnouncement';

const DEFAULT_DAYS_TO_EXAM = 28;
const MAX_DAYS_TO_EXAM = 365;
const STEPS = [
  { dayCount: -7, label: 'A week earlier', icon: 'chevrons-left', caption: 'Week' },
  { dayCount: -1, label: 'A day earlier', icon: 'chevron-left', caption: 'Day' },
  { dayCount: 1, label: 'A day later', icon: 'chevron-right', caption: 'Day' },
  { dayCount: 7, label: 'A week later', icon: 'chevrons-right', caption: 'Week' },
] as const;

function describePlan(remainingItemCount: number, today: CalendarDay, examDay: CalendarDay): string {
  const dateText = examDay === today ? 'Today' : `In ${formatCount(examDay - today, 'day')}`;
  return `${dateText} · ${formatCount(getNewItemsPerDay(remainingItemCount, today, examDay), 'new card')} a day`;
}

/** `remainingItemCount` is the number of items that were unseen when today began. */
export function ExamDateRow({ remainingItemCount }: { remainingItemCount: number }): ReactElement {
  const { actions } = useAppContext();
  const today = useToday();
  const storedDay = useSetting('examDay');
  const examDay = storedDay !== null && storedDay >= today ? storedDay : undefined;
  const [draftDay, setDraftDay] = useState<CalendarDay>();
  useChangeAnnouncement(draftDay === undefined ? '' : formatDay(draftDay));

  function save(day: CalendarDay | null): void {
    void actions.updateSettings({ examDay: day });
    setDraftDay(undefined);
  }

  return (
    <>
      <ListRow
        icon="calendar"
        title={examDay === undefined ? 'Exam date' : `Exam on ${formatDay(examDay)}`}
        description={
          examDay === undefined
            ? 'Spread the new cards over the days left'
            : describePlan(remainingItemCount, today, examDay)
        }
        onPress={() => setDraftDay(examDay ?? today + DEFAULT_DAYS_TO_EXAM)}
      />
      {draftDay !== undefined && (
        <Sheet title="Exam date" onClose={() => setDraftDay(undefined)}>
          <Card>
            <View accessible>
              <Text variant="title" style={layout.centeredText}>
                {formatDay(draftDay)}
              </Text>
              <Text color="textSecondary" style={layout.centeredText}>
                {describePlan(remainingItemCount, today, draftDay)}
              </Text>
            </View>
            <View style={layout.row}>
              {STEPS.map(({ dayCount, ...button }) => (
                <IconButton
                  key={dayCount}
                  {...button}
                  fill="surfaceRaised"
                  style={styles.step}
                  onPress={() =>
                    setDraftDay(clampValue(draftDay + dayCount, today + 1, today + MAX_DAYS_TO_EXAM))
                  }
                />
              ))}
            </View>
          </Card>
          <View style={layout.row}>
            {examDay !== undefined && (
              <Button label="Remove" variant="secondary" onPress={() => save(null)} style={layout.fill} />
            )}
            <Button label="Save" icon="check" onPress={() => save(draftDay)} style={layout.fill} />
          </View>
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({ step: { flex: 1, minHeight: 56 } });
