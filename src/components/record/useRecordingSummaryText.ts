import { useTranslation } from 'react-i18next';

import { useRecordingPreview } from '../../hooks/record/useRecording';
import { useFormatters } from '../../hooks/useFormatters';
import type { UnsavedRecording } from '../../models/recording';

/** "48.2 km · 07:42 to 08:36", without the distance until it is known. */
export function useRecordingSummaryText(recording: UnsavedRecording): string {
  const { t } = useTranslation();
  const format = useFormatters();
  const preview = useRecordingPreview(recording);
  const { startedAtMs, stoppedAtMs, timeZone } = recording;

  const times = t('record.save.times', {
    start: format.time(startedAtMs, timeZone),
    end: format.time(stoppedAtMs ?? startedAtMs, timeZone),
  });
  if (!preview) return times;
  return t('record.save.summary', { distance: format.distance(preview.distanceM).text, times });
}
