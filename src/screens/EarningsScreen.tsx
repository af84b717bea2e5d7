import { useState, type ReactElement } from 'react';
import { AppText } from '../components/common/AppText';
import { IconButton } from '../components/common/IconButton';
import { Row } from '../components/common/Layout';
import { OfflineBanner } from '../components/common/OfflineBanner';
import { QueryPlaceholder } from '../components/common/QueryPlaceholder';
import { Screen } from '../components/common/Screen';
import { ScrollContent } from '../components/common/ScrollContent';
import { StackHeader } from '../components/common/StackHeader';
import { StateView } from '../components/common/StateView';
import { CurrencyEarnings } from '../components/earnings/CurrencyEarnings';
import { getChartRange, getOffsetMonth } from '../components/earnings/earningsMonths';
import { ExportCard } from '../components/earnings/ExportCard';
import { usePullToRefresh } from '../hooks/usePullToRefresh';
import { useToday } from '../hooks/useToday';
import { useListEarningsQuery } from '../services/api/generatedApi';
import { formatMonth } from '../utils/dateFormat';

export function EarningsScreen(): ReactElement {
  const today = useToday();
  const [monthOffset, setMonthOffset] = useState(0);
  const selectedMonth = getOffsetMonth(today, monthOffset);
  const { months, ...range } = getChartRange(today, monthOffset);
  const query = useListEarningsQuery(range);
  const refreshControl = usePullToRefresh(query.refetch);
  const items = query.currentData?.items;

  return (
    <Screen>
      <StackHeader title="Earnings" />
      <OfflineBanner detail="Connect to see current totals." />
      <ScrollContent gap="md" refreshControl={refreshControl}>
        <Row gap="sm" justify="space-between">
          <IconButton
            icon="chevron-back"
            accessibilityLabel="Previous month"
            variant="tint"
            onPress={() => setMonthOffset(monthOffset - 1)}
          />
          <AppText role="heading" variant="title" align="center">
            {formatMonth(selectedMonth)}
          </AppText>
          <IconButton
            icon="chevron-forward"
            accessibilityLabel="Next month"
            variant="tint"
            onPress={() => setMonthOffset(monthOffset + 1)}
          />
        </Row>
        {!items && <QueryPlaceholder query={query} errorTitle="We couldn’t load your earnings" />}
        {items?.length === 0 && (
          <StateView
            illustration="stones"
            title="No earnings this month"
            message="Payments for your classes appear here as soon as students book."
          />
        )}
        {items && (
          <>
            {Array.from(new Set(items.map(({ currency }) => currency)), (currency) => (
              <CurrencyEarnings
                key={currency}
                currency={currency}
                items={items.filter((item) => item.currency === currency)}
                months={months}
                selectedMonth={selectedMonth}
                onSelectOffset={setMonthOffset}
              />
            ))}
            <ExportCard month={selectedMonth} />
            <AppText variant="footnote" color="textSecondary" align="center">
              Money counts in the month of its class, before Stripe and PayPal fees.
            </AppText>
          </>
        )}
      </ScrollContent>
    </Screen>
  );
}
