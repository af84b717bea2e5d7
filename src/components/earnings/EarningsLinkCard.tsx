import type { ReactElement } from 'react';
import { useToday } from '../../hooks/useToday';
import { useMainNavigation } from '../../navigation/useMainNavigation';
import { useListEarningsQuery } from '../../services/api/generatedApi';
import { formatShortAmount } from '../../utils/money';
import { joinDetails } from '../../utils/textFormat';
import { ListCard } from '../common/ListCard';
import { ListRow } from '../common/ListRow';
import { getOffsetMonth } from './earningsMonths';

export function EarningsLinkCard(): ReactElement {
  const navigation = useMainNavigation();
  const month = getOffsetMonth(useToday(), 0);
  const items =
    useListEarningsQuery({ firstMonth: month, lastMonth: month }).currentData?.items ?? [];
  const amounts = items.map(({ totals, currency }) => formatShortAmount(totals.netMinor, currency));
  return (
    <ListCard>
      <ListRow
        icon="bar-chart-outline"
        title="Earnings"
        description={
          amounts.length > 0 ? `${joinDetails(...amounts)} this month` : 'Monthly totals and export'
        }
        onPress={() => navigation.navigate('Earnings')}
      />
    </ListCard>
  );
}
