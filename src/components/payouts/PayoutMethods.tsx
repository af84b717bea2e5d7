import type { ReactElement } from 'react';
import { useGetPayoutsQuery } from '../../services/api/generatedApi';
import { AppText } from '../common/AppText';
import { ListCard } from '../common/ListCard';
import { ListRow } from '../common/ListRow';
import { CashRow } from './CashRow';
import { PayPalRow } from './PayPalRow';
import { StripeRow } from './StripeRow';

/** Each change is saved at once. */
export function PayoutMethods(): ReactElement {
  const { data: payouts, isError, refetch } = useGetPayoutsQuery();
  return (
    <>
      <ListCard>
        {!payouts && isError && (
          <ListRow icon="refresh" tone="warning" title="Reload card and PayPal" onPress={refetch} />
        )}
        {payouts?.offeredMethods.includes('card') && <StripeRow payouts={payouts} />}
        {payouts?.offeredMethods.includes('paypal') && <PayPalRow />}
        <CashRow />
      </ListCard>
      <AppText variant="footnote" color="textSecondary">
        Card and PayPal processing fees come out of your price.
      </AppText>
    </>
  );
}
