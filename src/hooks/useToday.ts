import { useEffect, useState } from 'react';
import { addDaysToDate, toLocalMidnight } from '../domain/dates';
import { getToday } from '../services/session';
import { useApp } from './appContext';

/** Returns the local date, and updates at midnight and on return to the foreground. */
export function useToday(): string {
  const { platform } = useApp();
  const [today, setToday] = useState(() => getToday({ platform }));

  useEffect(() => {
    const updateToday = () => setToday(getToday({ platform }));
    const nextMidnightMs = toLocalMidnight(addDaysToDate(today, 1)).getTime();
    const cancelTimer = platform.clock.startTimer(
      updateToday,
      nextMidnightMs - platform.clock.getTime() + 1000,
    );
    const unsubscribe = platform.appStatus.subscribe(updateToday);
    return () => {
      cancelTimer();
      unsubscribe();
    };
  }, [platform, today]);

  return today;
}
