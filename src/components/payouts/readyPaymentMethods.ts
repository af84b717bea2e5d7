import type { TeacherProfile } from '../../services/api/generatedApi';
import { PAYMENT_METHODS, type PaymentMethod } from '../bookings/paymentMethods';

export function getReadyPaymentMethods({
  stripeReady,
  paypalEmail,
  acceptsCash,
}: TeacherProfile): PaymentMethod[] {
  const isReadyByMethod = { card: stripeReady, paypal: paypalEmail !== null, cash: acceptsCash };
  return PAYMENT_METHODS.filter((method) => isReadyByMethod[method]);
}
