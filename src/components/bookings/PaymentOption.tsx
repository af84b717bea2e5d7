import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { PaymentMethod } from '../../services/api/generatedApi';
import { radii, sizes } from '../../theme/metrics';
import { createStyleHook } from '../../theme/theme';
import { RadioRow } from '../common/RadioRow';
import { APPEARANCE_BY_METHOD } from './paymentMethods';

const DESCRIPTION_BY_METHOD: Record<PaymentMethod, string> = {
  card: 'Secure checkout with Stripe',
  paypal: 'Continue to PayPal',
  cash: 'Book now, pay at class',
};

interface PaymentOptionProps {
  method: PaymentMethod;
  isSelected: boolean;
  onPress: () => void;
}

export function PaymentOption({ method, isSelected, onPress }: PaymentOptionProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.option, isSelected && styles.selectedOption]}>
      <RadioRow
        {...APPEARANCE_BY_METHOD[method]}
        description={DESCRIPTION_BY_METHOD[method]}
        isSelected={isSelected}
        onPress={onPress}
      />
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  option: {
    paddingVertical: 3,
    paddingHorizontal: sizes.controlPadding,
    borderRadius: radii.button,
    borderWidth: 1,
    borderColor: colors.divider,
  },
  selectedOption: {
    paddingVertical: 2,
    paddingHorizontal: sizes.controlPadding - 1,
    borderWidth: 2,
    borderColor: colors.brand,
  },
}));
