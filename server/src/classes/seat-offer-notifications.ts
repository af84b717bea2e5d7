import type { Transaction } from '../database/queries.js';
import { enqueueJobs } from '../jobs/job.js';
import { createNotifications } from '../notifications/create-notifications.js';
import { sendUserEmailJob, type UserEmail } from '../notifications/notification-jobs.js';
import type { NotificationDetails } from '../notifications/notification-schemas.js';
import { formatClassTime } from './class-emails.js';
import type { ClassRow } from './class-repository.js';
import type { WaitlistEntryRow, SeatOffer } from './seat-offer-repository.js';

function buildOfferEmail(yogaClass: ClassRow, { studentId, offerExpiresAt }: SeatOffer): UserEmail {
  const { title, timeZone } = yogaClass;
  const expiryTime = offerExpiresAt.toLocaleTimeString('en-GB', { timeStyle: 'short', timeZone });
  return {
    userId: studentId,
    subject: `A spot opened up: ${title}`,
    text: [
      `A spot opened up in ${title}, and you are next on the waitlist.`,
      `When: ${formatClassTime(yogaClass)}`,
      `We are holding it until ${expiryTime} in the class's time zone. Book it from My Yoga Space in Tadasa, or it goes to the next student.`,
    ].join('\n\n'),
  };
}

export async function notifySeatOffers(
  transaction: Transaction,
  yogaClass: ClassRow,
  offers: SeatOffer[],
): Promise<void> {
  await createNotifications(
    transaction,
    offers.map(({ studentId, offerExpiresAt }) => ({
      type: 'waitlist_offer',
      userId: studentId,
      classId: yogaClass.id,
      details: { offerExpiresAt: offerExpiresAt.toISOString() },
    })),
  );
  const emails = offers.map((offer) => buildOfferEmail(yogaClass, offer));
  await enqueueJobs(transaction, sendUserEmailJob, emails);
}

export function notifyWaitlistChange(
  transaction: Transaction,
  classId: string,
  entries: WaitlistEntryRow[],
  waitlistChange: NonNullable<NotificationDetails['waitlistChange']>,
): Promise<void> {
  return createNotifications(
    transaction,
    entries.map(({ studentId }) => ({
      type: 'waitlist_changed',
      userId: studentId,
      classId,
      details: { waitlistChange },
    })),
  );
}
