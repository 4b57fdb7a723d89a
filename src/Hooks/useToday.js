import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { selectToday } from '../Redux/selectors';

/** Local midnight of the current day; updates on foreground and at midnight. */
export function useToday() {
  const todayMs = useSelector(selectToday);
  return useMemo(() => new Date(todayMs), [todayMs]);
}
