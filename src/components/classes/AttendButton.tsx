import type { ReactElement } from 'react';
import { useOpenUrl } from '../../hooks/useOpenUrl';
import type { ClassSummary } from '../../services/api/generatedApi';
import { createDirectionsUrl } from '../../utils/directions';
import { createGeoPoint } from '../../utils/geoPoint';
import { LabelButton } from '../common/LabelButton';

interface AttendButtonProps {
  yogaClass: ClassSummary;
  meetingUrl?: string | null;
  grow?: number;
}

/** Directions to the venue, or Join for an online class whose link the user may see. */
export function AttendButton({
  yogaClass,
  meetingUrl,
  grow,
}: AttendButtonProps): ReactElement | null {
  const openUrl = useOpenUrl();
  const point = createGeoPoint(yogaClass.lat, yogaClass.lng);
  const appearance = { variant: 'tint', size: 'compact', grow } as const;
  if (point) {
    return (
      <LabelButton
        {...appearance}
        label="Directions"
        icon="navigate-outline"
        onPress={() => openUrl(createDirectionsUrl(point, yogaClass.title))}
      />
    );
  }
  if (!meetingUrl) return null;
  return (
    <LabelButton
      {...appearance}
      label="Join"
      icon="videocam-outline"
      onPress={() => openUrl(meetingUrl)}
    />
  );
}
