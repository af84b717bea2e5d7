import type { ReactElement } from 'react';
import { useMainNavigation } from '../../navigation/useMainNavigation';
import type { ClassDetail, EnrollmentTotals } from '../../services/api/generatedApi';
import { formatShortAmount } from '../../utils/money';
import { ClassSummaryRow } from '../classes/ClassSummaryRow';
import { Card } from '../common/Card';
import { Divider } from '../common/Divider';
import { Icon } from '../common/Icon';
import { StatisticsRow } from '../common/StatisticsRow';
import { Touchable } from '../common/Touchable';
import { ClassActions } from './ClassActions';

function listStatistics(
  { capacity, priceMinor, currency }: ClassDetail,
  totals: EnrollmentTotals,
): { label: string; value: string }[] {
  const enrolled = { label: 'enrolled', value: `${totals.enrolledCount}/${capacity}` };
  if (priceMinor === 0) return [enrolled];
  return [
    enrolled,
    { label: 'received', value: formatShortAmount(totals.receivedMinor, currency) },
    { label: 'still to pay', value: formatShortAmount(totals.stillToPayMinor, currency) },
  ];
}

interface EnrollmentSummaryCardProps {
  yogaClass: ClassDetail;
  totals: EnrollmentTotals | undefined;
}

export function EnrollmentSummaryCard({
  yogaClass,
  totals,
}: EnrollmentSummaryCardProps): ReactElement {
  const navigation = useMainNavigation();
  return (
    <Card>
      <Touchable onPress={() => navigation.navigate('ClassDetail', { classId: yogaClass.id })}>
        <ClassSummaryRow yogaClass={yogaClass} trailing={<Icon name="chevron-forward" />} />
      </Touchable>
      {totals && (
        <>
          <Divider />
          <StatisticsRow statistics={listStatistics(yogaClass, totals)} />
        </>
      )}
      <Divider />
      <ClassActions yogaClass={yogaClass} />
    </Card>
  );
}
