import { useState } from 'react';
import { useServices } from '../contexts/ServicesContext';
import { toCalendarDate } from '../domain/dates';
import { useAppStateChange } from './useAppStateChange';

/** Returns today's calendar date, refreshed when the app returns to the foreground. */
export function useToday() {
  const { getCurrentDate } = useServices();
  const getToday = () => toCalendarDate(getCurrentDate());
  const [today, setToday] = useState(getToday);
  useAppStateChange('active', () => setToday(getToday()));
  return today;
}
