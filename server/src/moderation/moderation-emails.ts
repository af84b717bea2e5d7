import type { UserEmail } from '../notifications/notification-jobs.js';
import type { ReportedSubject } from './report-repository.js';
import type { SubjectType } from './report-schemas.js';

const APPEAL_TEXT = 'If you think this is a mistake, reply to this email.';

const PHRASE_BY_SUBJECT_TYPE: Record<SubjectType, string> = {
  user: 'your profile’s name, photo and details',
  class: 'one of your classes, and cancelled its upcoming dates,',
  message: 'one of your messages',
  review: 'one of your reviews',
  review_reply: 'your reply to a review',
};

export function buildRemovalEmail({ authorId, subjectType }: ReportedSubject): UserEmail {
  return {
    userId: authorId,
    subject: 'We removed something you posted on Tadasa',
    text: `We removed ${PHRASE_BY_SUBJECT_TYPE[subjectType]} for breaking our community rules.\n\n${APPEAL_TEXT}`,
  };
}

export function buildSuspensionEmail(userId: string): UserEmail {
  return {
    userId,
    subject: 'Your Tadasa account is suspended',
    text: [
      'We suspended your account for breaking our community rules, so you can’t sign in.',
      'Your upcoming bookings and classes are cancelled, and card and PayPal payments are refunded. If a student paid you in cash, please return it.',
      APPEAL_TEXT,
    ].join('\n\n'),
  };
}

export function buildReinstatementEmail(userId: string): UserEmail {
  return {
    userId,
    subject: 'You can use Tadasa again',
    text: 'Your suspension has ended, and you can sign in. Cancelled bookings and classes stay cancelled.',
  };
}
