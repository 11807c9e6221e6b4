import { getLocalDate, type LocalDate } from '../utils/calendar';
import { useDevice } from './useDevice';
import { useIsForeground } from './useIsForeground';

/** Re-renders on each return to the foreground, when the date or the zone may have changed. */
export function useToday(): { today: LocalDate; timeZone: string } {
  const { clock } = useDevice();
  useIsForeground();
  const timeZone = clock.getTimeZone();
  return { today: getLocalDate(clock.getTimeMs(), timeZone), timeZone };
}
