import { useEffect, useState } from 'react';
import { useSelector } from 'react-redux';
import { toCalendarDateInZone } from '../../domain/dates';
import { useServices } from '../../services/ServicesContext';
import { selectOrganization } from '../../store/sessionSlice';

const DATE_CHECK_INTERVAL_MS = 60_000;

/** Returns the calendar date in the organization's time zone, which advances at its midnight. */
export function useOrganizationToday() {
  const { clock } = useServices();
  const timeZone = useSelector(state => selectOrganization(state).timeZone);
  const [today, setToday] = useState(() =>
    toCalendarDateInZone(clock.now(), timeZone),
  );
  useEffect(() => {
    const updateToday = () =>
      setToday(toCalendarDateInZone(clock.now(), timeZone));
    updateToday();
    const timer = setInterval(updateToday, DATE_CHECK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [clock, timeZone]);
  return today;
}
