import type { PaymentMethod } from '../../services/api/generatedApi';
import type { IconName } from '../common/Icon';

export const PAYMENT_METHODS = ['card', 'paypal', 'cash'] as const;

export const APPEARANCE_BY_METHOD: Record<PaymentMethod, { title: string; icon: IconName }> = {
  card: { title: 'Card', icon: 'card-outline' },
  paypal: { title: 'PayPal', icon: 'logo-paypal' },
  cash: { title: 'Cash', icon: 'cash-outline' },
};
