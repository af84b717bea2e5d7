import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useMainNavigation } from '../../navigation/useMainNavigation';
import { useGetPayoutsQuery } from '../../services/api/generatedApi';
import { createStyleHook } from '../../theme/theme';
import { parseAmount } from '../../utils/parseAmount';
import { APPEARANCE_BY_METHOD, PAYMENT_METHODS } from '../bookings/paymentMethods';
import { AppText } from '../common/AppText';
import { CheckboxRow } from '../common/CheckboxRow';
import { ErrorText } from '../common/ErrorText';
import { LabelButton } from '../common/LabelButton';
import { ListCard } from '../common/ListCard';
import { Section } from '../common/Section';
import type { ClassFormValues } from './classFormSchema';
import { useClassField } from './useClassField';

export function PaymentMethodFields(): ReactElement | null {
  const styles = useStyles();
  const navigation = useMainNavigation();
  const { data: payouts } = useGetPayoutsQuery();
  const { control } = useFormContext<ClassFormValues>();
  const [price, currency] = useWatch({ control, name: ['price', 'currency'] });
  const { value: selectedMethods, onChange, error } = useClassField('paymentMethods');
  if (!payouts || parseAmount(price, currency).amountMinor === 0) return null;

  const { offeredMethods, readyMethods } = payouts;
  const listedMethods = PAYMENT_METHODS.filter(
    (method) => offeredMethods.includes(method) || selectedMethods.includes(method),
  );

  return (
    <Section title="Payment methods accepted">
      <ListCard style={error !== undefined && styles.invalid}>
        {listedMethods.map((method) => (
          <CheckboxRow
            key={method}
            {...APPEARANCE_BY_METHOD[method]}
            description={readyMethods.includes(method) ? undefined : 'Not set up yet'}
            value={selectedMethods.includes(method)}
            onChange={(isChecked) =>
              onChange(
                isChecked
                  ? [...selectedMethods, method]
                  : selectedMethods.filter((otherMethod) => otherMethod !== method),
              )
            }
          />
        ))}
      </ListCard>
      <ErrorText message={error} />
      <AppText variant="footnote" color="textSecondary">
        Students pay exactly your price. Card and PayPal processing fees come out of it.
      </AppText>
      {readyMethods.length < offeredMethods.length && (
        <LabelButton
          label="Set up payouts"
          variant="tint"
          size="compact"
          onPress={() => navigation.navigate('Payouts')}
        />
      )}
    </Section>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  invalid: { borderWidth: 2, borderColor: colors.dangerForeground },
}));
