import { memo, type ReactElement } from 'react';
import { useMainNavigation } from '../../navigation/useMainNavigation';
import type { WaitlistEntry } from '../../services/api/generatedApi';
import { ClassSummaryRow } from '../classes/ClassSummaryRow';
import { Card } from '../common/Card';
import { Divider } from '../common/Divider';
import { Icon } from '../common/Icon';
import { LabelButton } from '../common/LabelButton';
import { Touchable } from '../common/Touchable';
import { WaitlistStatusRow } from './WaitlistStatusRow';

export const WaitlistEntryListItem = memo(function WaitlistEntryListItem({
  entry,
}: {
  entry: WaitlistEntry;
}): ReactElement {
  const navigation = useMainNavigation();
  const openClass = (): void => navigation.navigate('ClassDetail', { classId: entry.class.id });
  return (
    <Card>
      <Touchable onPress={openClass}>
        <ClassSummaryRow yogaClass={entry.class} trailing={<Icon name="chevron-forward" />} />
      </Touchable>
      <Divider />
      <WaitlistStatusRow key={entry.id} yogaClass={entry.class} status={entry} />
      {entry.offerExpiresAt !== null && (
        <LabelButton label="View and book" size="compact" onPress={openClass} />
      )}
    </Card>
  );
});
