import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { MonthEarnings } from '../../services/api/generatedApi';
import { spacing } from '../../theme/metrics';
import { formatMinorAmount } from '../../utils/money';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Divider } from '../common/Divider';
import { Column, Row } from '../common/Layout';
import { Notice } from '../common/Notice';
import { EarningsBar } from './EarningsBar';
import type { ChartMonth } from './earningsMonths';
import { MethodTotalsCard, TotalsRows } from './EarningsTotals';

interface CurrencyEarningsProps {
  currency: string;
  /** The items of `currency` in `months`. */
  items: MonthEarnings[];
  months: ChartMonth[];
  selectedMonth: string;
  onSelectOffset: (monthOffset: number) => void;
}

export function CurrencyEarnings({
  currency,
  items,
  months,
  selectedMonth,
  onSelectOffset,
}: CurrencyEarningsProps): ReactElement {
  const itemsByMonth = new Map(items.map((item) => [item.month, item]));
  const getNetMinor = (month: string): number => itemsByMonth.get(month)?.totals.netMinor ?? 0;
  const maxNetMinor = Math.max(1, ...items.map(({ totals }) => totals.netMinor));
  const earnings = itemsByMonth.get(selectedMonth);
  const manualRefundDueMinor = earnings?.totals.manualRefundDueMinor ?? 0;
  return (
    <>
      <Card gap="lg">
        <Column accessible gap="xxs">
          <AppText variant="footnote" color="textSecondary">
            After refunds · {currency}
          </AppText>
          <AppText variant="amount">
            {formatMinorAmount(getNetMinor(selectedMonth), currency)}
          </AppText>
        </Column>
        <Row role="radiogroup" align="flex-start" style={styles.chart}>
          {months.map(({ month, monthOffset }) => (
            <EarningsBar
              key={month}
              month={month}
              amountText={formatMinorAmount(getNetMinor(month), currency)}
              heightRatio={getNetMinor(month) / maxNetMinor}
              isSelected={month === selectedMonth}
              onPress={() => onSelectOffset(monthOffset)}
            />
          ))}
        </Row>
        {earnings && (
          <>
            <Divider />
            <TotalsRows earnings={earnings} />
          </>
        )}
      </Card>
      {manualRefundDueMinor > 0 && (
        <Notice
          tone="warning"
          title={`Return ${formatMinorAmount(manualRefundDueMinor, currency)} to students yourself`}
          message="The export names them. Mark each refund as returned in its class’s Enrollments."
        />
      )}
      {earnings && <MethodTotalsCard earnings={earnings} />}
    </>
  );
}

// The negative margin gives each bar a 44-point target on a 320-point screen.
const styles = StyleSheet.create({ chart: { marginHorizontal: -spacing.sm } });
