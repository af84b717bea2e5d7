import type { ClassSummary } from '../../services/api/generatedApi';
import type { IconName } from '../common/Icon';

export const CLASS_FORMATS = ['in_person', 'online', 'retreat'] as const;

export const APPEARANCE_BY_FORMAT: Record<
  ClassSummary['format'],
  { label: string; icon: IconName }
> = {
  in_person: { label: 'In person', icon: 'location-outline' },
  online: { label: 'Online', icon: 'videocam-outline' },
  retreat: { label: 'Retreat', icon: 'bonfire-outline' },
};

export const FORMAT_OPTIONS = CLASS_FORMATS.map((value) => ({
  value,
  label: APPEARANCE_BY_FORMAT[value].label,
}));
