import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useCurrentUser } from '../../contexts/CurrentUserContext';
import { useMainNavigation } from '../../navigation/useMainNavigation';
import { createStyleHook } from '../../theme/theme';
import { parseAmount } from '../../utils/parseAmount';
import { APPEARANCE_BY_METHOD, PAYMENT_METHODS } from '../bookings/paymentMethods';
import { AppText } from '../common/AppText';
import { CheckboxRow } from '../common/CheckboxRow';
import { ErrorText } from '../common/ErrorText';
import { LabelButton } from '../common/LabelButton';
import { ListCard } from '../common/ListCard';
import { Section } from '../common/Section';
import { getReadyPaymentMethods } from '../payouts/readyPaymentMethods';
import type { ClassFormValues } from './classFormSchema';
import { useClassField } from './useClassField';

export function PaymentMethodFields(): ReactElement | null {
  const styles = useStyles();
  const navigation = useMainNavigation();
  const readyMethods = getReadyPaymentMethods(useCurrentUser().teacherProfile);
  const { control } = useFormContext<ClassFormValues>();
  const [price, currency] = useWatch({ control, name: ['price', 'currency'] });
  const { value: selectedMethods, onChange, error } = useClassField('paymentMethods');
  if (parseAmount(price, currency).amountMinor === 0) return null;

  return (
    <Section title="Payment methods accepted">
      <ListCard style={error !== undefined && styles.invalid}>
        {PAYMENT_METHODS.map((method) => (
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
      {readyMethods.length < PAYMENT_METHODS.length && (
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
