import { useEffect, useState } from 'react';

import { getCalendarDay, type CalendarDay } from '../domain/units/calendarDay';
import { useAppNavigation } from '../navigation/useAppNavigation';
import { useAppContext } from '../state/hooks';

/** Returns the calendar day. It is read again when the screen gains focus and when the app returns to the foreground. */
export function useToday(): CalendarDay {
  const { lifecycle, getTimeMs } = useAppContext().services;
  const navigation = useAppNavigation();
  const [today, setToday] = useState(() => getCalendarDay(getTimeMs()));

  useEffect(() => {
    const update = (): void => setToday(getCalendarDay(getTimeMs()));
    const unsubscribeFromActivity = lifecycle.subscribeToActivity(update);
    const unsubscribeFromFocus = navigation.addListener('focus', update);
    return () => {
      unsubscribeFromActivity();
      unsubscribeFromFocus();
    };
  }, [lifecycle, getTimeMs, navigation]);

  return today;
}
