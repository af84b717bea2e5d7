import { useOpenUrl } from '../../hooks/useOpenUrl';
import { useOpenCheckoutMutation, type PaymentMethod } from '../../services/api/generatedApi';
import { showErrorToast } from '../common/Toast';

export interface Checkout {
  openCheckout: (bookingId: string, paymentMethod?: PaymentMethod) => Promise<void>;
  isOpening: boolean;
}

/** Opens a pending booking's checkout in the system browser. */
export function useCheckout(): Checkout {
  const openUrl = useOpenUrl();
  const [requestCheckout, { isLoading }] = useOpenCheckoutMutation();

  async function openCheckout(bookingId: string, paymentMethod?: PaymentMethod): Promise<void> {
    const { data, error } = await requestCheckout({ bookingId, body: { paymentMethod } });
    if (data?.url) openUrl(data.url);
    // `payment_failed` cancels the booking, and its screen shows that.
    if (error && error.code !== 'payment_failed') {
      showErrorToast('We couldn’t open the checkout', error);
    }
  }

  return { openCheckout, isOpening: isLoading };
}
