import type { ReactElement } from 'react';
import { useAppSelector } from '../../store/hooks';
import { selectLastSearchTimeMs } from '../../store/savedSearchSelectors';
import { formatInstant, getDeviceDate } from '../../utils/dateFormat';
import { OfflineBanner } from '../common/OfflineBanner';

function describeSaveTime(savedAt: Date): string {
  if (getDeviceDate(savedAt) === getDeviceDate()) return `at ${formatInstant(savedAt, 'time')}`;
  return `on ${formatInstant(savedAt, 'dayAndMonth')}`;
}

export function SavedResultsBanner(): ReactElement {
  const savedAtMs = useAppSelector(selectLastSearchTimeMs);
  if (savedAtMs === undefined) return <OfflineBanner detail="Connect to find classes." />;
  return (
    <OfflineBanner detail={`Showing classes saved ${describeSaveTime(new Date(savedAtMs))}.`} />
  );
}
