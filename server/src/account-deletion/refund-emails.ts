import { getRefundDueMinor } from '../bookings/booking-transitions.js';
import type { Email } from '../mail/mailer.js';
import { formatMoney } from '../money/currencies.js';
import type { UserEmail } from '../notifications/notification-jobs.js';
import type { ManualRefund } from './settlement-repository.js';

const SUBJECT = 'A refund needs to be made directly';
const PHRASE_BY_METHOD = { card: 'by card through Stripe', paypal: 'with PayPal', cash: 'in cash' };

function describePayment(refund: ManualRefund): string {
  const amount = formatMoney({ amountMinor: getRefundDueMinor(refund), currency: refund.currency });
  return `${amount}, paid ${PHRASE_BY_METHOD[refund.paymentMethod ?? 'cash']} for ${refund.classTitle}`;
}

export function buildDeletedUserEmail(to: string, userId: string, refunds: ManualRefund[]): Email {
  const lines = refunds.map((refund) =>
    refund.teacherId === userId
      ? `- You owe ${refund.studentName} ${describePayment(refund)}.`
      : `- Your teacher owes you ${describePayment(refund)}.`,
  );
  const introduction = 'Your Tadasa account is deleted. We could not make these refunds for you:';
  return { to, subject: SUBJECT, text: [introduction, '', ...lines].join('\n') };
}

export function buildOtherPartyEmail(deletedUserId: string, refund: ManualRefund): UserEmail {
  if (refund.teacherId === deletedUserId) {
    const text = `Your teacher closed their Tadasa account and owes you ${describePayment(refund)}. We have asked them to return it to you directly.`;
    return { userId: refund.studentId, subject: SUBJECT, text };
  }
  const text = `A student closed their Tadasa account. Please return ${describePayment(refund)}, then mark it as returned in Enrollments.`;
  return { userId: refund.teacherId, subject: SUBJECT, text };
}
