import type { ReportReason } from '../../services/api/generatedApi';
import type { ListRowContent } from '../common/ListRow';

export const REASON_OPTIONS: (ListRowContent & { reason: ReportReason })[] = [
  { reason: 'harassment', icon: 'sad-outline', title: 'Harassment or hate' },
  { reason: 'inappropriate', icon: 'eye-off-outline', title: 'Sexual or violent' },
  { reason: 'spam', icon: 'megaphone-outline', title: 'Spam or a scam' },
  { reason: 'misleading', icon: 'help-circle-outline', title: 'False or misleading' },
  { reason: 'unsafe', icon: 'medkit-outline', title: 'Unsafe or harmful' },
  { reason: 'other', icon: 'ellipsis-horizontal', title: 'Something else' },
];
