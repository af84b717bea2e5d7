import type { ReactElement } from 'react';
import { useOpenUrl } from '../../hooks/useOpenUrl';
import { formatLink } from '../../utils/textFormat';
import { LabelButton } from '../common/LabelButton';
import { ListCard } from '../common/ListCard';
import { ListRow } from '../common/ListRow';

export function MeetingLinkCard({ meetingUrl }: { meetingUrl: string | null }): ReactElement {
  const openUrl = useOpenUrl();
  return (
    <ListCard>
      <ListRow
        icon="videocam-outline"
        title="Meeting link"
        description={meetingUrl ? formatLink(meetingUrl) : 'Shown once your booking is confirmed'}
        trailing={
          meetingUrl !== null && (
            <LabelButton label="Join" size="compact" onPress={() => openUrl(meetingUrl)} />
          )
        }
      />
    </ListCard>
  );
}
