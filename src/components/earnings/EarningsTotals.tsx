import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { MonthEarnings } from '../../services/api/generatedApi';
import { sizes } from '../../theme/metrics';
import { formatMinorAmount } from '../../utils/money';
import { APPEARANCE_BY_METHOD } from '../bookings/paymentMethods';
import { AppText } from '../common/AppText';
import { IconTile } from '../common/IconTile';
import { Column, Row } from '../common/Layout';
import { ListCard } from '../common/ListCard';

const TOTAL_FIELDS = [
  { name: 'receivedMinor', label: 'Received' },
  { name: 'refundedMinor', label: 'Refunded' },
  { name: 'refundDueMinor', label: 'Refunds due' },
  { name: 'cashToCollectMinor', label: 'Cash to collect' },
] as const;

interface AmountRowProps {
  label: string;
  amountMinor: number;
  currency: string;
  variant: 'paragraph' | 'footnote';
}

function AmountRow({ label, amountMinor, currency, variant }: AmountRowProps): ReactElement {
  const amount = formatMinorAmount(amountMinor, currency);
  return (
    <Row accessible aria-label={`${label}: ${amount}`} gap="xs" justify="space-between" wrap>
      <AppText variant={variant} color="textSecondary">
        {label}
      </AppText>
      <AppText variant={`${variant}Strong`}>{amount}</AppText>
    </Row>
  );
}

export function TotalsRows({
  earnings: { totals, currency },
}: {
  earnings: MonthEarnings;
}): ReactElement {
  return (
    <Column gap="sm">
      {TOTAL_FIELDS.map(({ name, label }) => (
        <AmountRow
          key={name}
          label={label}
          amountMinor={totals[name]}
          currency={currency}
          variant="paragraph"
        />
      ))}
    </Column>
  );
}

/** Lists each method's totals that are not zero. */
export function MethodTotalsCard({
  earnings: { methods, currency },
}: {
  earnings: MonthEarnings;
}): ReactElement {
  return (
    <ListCard>
      {methods.map(({ paymentMethod, totals }) => (
        <Row key={paymentMethod} gap="md" align="flex-start" style={styles.method}>
          <IconTile icon={APPEARANCE_BY_METHOD[paymentMethod].icon} />
          <Column flex={1} gap="xxs">
            <AppText variant="bodyStrong">{APPEARANCE_BY_METHOD[paymentMethod].title}</AppText>
            {TOTAL_FIELDS.filter(({ name }) => totals[name] > 0).map(({ name, label }) => (
              <AmountRow
                key={name}
                label={label}
                amountMinor={totals[name]}
                currency={currency}
                variant="footnote"
              />
            ))}
          </Column>
        </Row>
      ))}
    </ListCard>
  );
}

const styles = StyleSheet.create({ method: { paddingVertical: sizes.controlPadding } });
