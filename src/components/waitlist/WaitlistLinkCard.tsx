import type { ReactElement } from 'react';
import { useMainNavigation } from '../../navigation/useMainNavigation';
import { formatCount } from '../../utils/textFormat';
import { ListCard } from '../common/ListCard';
import { ListRow } from '../common/ListRow';

interface WaitlistLinkCardProps {
  classId: string;
  waitlistCount: number | undefined;
}

/** Opens the waitlist from Enrollments. Renders nothing while nobody is waiting. */
export function WaitlistLinkCard({
  classId,
  waitlistCount,
}: WaitlistLinkCardProps): ReactElement | null {
  const navigation = useMainNavigation();
  if (!waitlistCount) return null;
  return (
    <ListCard>
      <ListRow
        icon="hourglass-outline"
        title="Waitlist"
        description={`${formatCount(waitlistCount, 'student')} waiting`}
        onPress={() => navigation.navigate('Waitlist', { classId })}
      />
    </ListCard>
  );
}
