import type { ReactElement } from 'react';
import type { ClassDetail } from '../../services/api/generatedApi';
import { formatCount } from '../../utils/textFormat';
import { CapacityBar } from '../classes/CapacityBar';
import { getSeatTag } from '../classes/seatTag';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { Row } from '../common/Layout';
import { StatusTag } from '../common/StatusTag';

export function CapacityCard({ yogaClass }: { yogaClass: ClassDetail }): ReactElement {
  const seatTag = getSeatTag(yogaClass);
  const offeredSeatCount = yogaClass.capacity - yogaClass.enrolledCount - yogaClass.freeSeatCount;
  return (
    <Card>
      <Row gap="sm" justify="space-between" wrap>
        <Row gap="sm">
          <Icon name="people-outline" color="brandForeground" />
          <AppText variant="bodyStrong">
            {yogaClass.enrolledCount}/{yogaClass.capacity} enrolled
          </AppText>
        </Row>
        {seatTag && <StatusTag {...seatTag} />}
      </Row>
      <CapacityBar yogaClass={yogaClass} height={8} />
      {offeredSeatCount > 0 && (
        <AppText variant="footnote" color="textSecondary">
          {formatCount(offeredSeatCount, 'spot')} held for the waitlist
        </AppText>
      )}
    </Card>
  );
}
