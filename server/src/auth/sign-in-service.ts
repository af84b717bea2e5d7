import { randomInt } from 'node:crypto';
import { addMinutes } from 'date-fns';
import { secondsInDay, secondsInHour } from 'date-fns/constants';
import type { Pool } from 'pg';
import type { AppContext } from '../context.js';
import { runInTransaction } from '../database/queries.js';
import { ApiError } from '../http/api-error.js';
import { consumeRateLimit, type RateLimit } from '../http/rate-limit.js';
import type { Email } from '../mail/mailer.js';
import { lockSuspensionStatus } from '../users/suspension-repository.js';
import { findOrInsertUser } from '../users/user-repository.js';
import type { SignInResult } from './auth-schemas.js';
import { hashSecret } from './hash-secret.js';
import { createSession } from './session-service.js';
import {
  deleteMatchingSignInCode,
  incrementAttemptCount,
  replaceSignInCode,
} from './sign-in-code-repository.js';

const CODE_DIGIT_COUNT = 6;
const CODE_LIFETIME_MINUTES = 10;
const MAX_ATTEMPT_COUNT = 5;

const CODES_PER_IP: RateLimit = {
  name: 'codes_per_ip',
  maxCount: 300,
  windowSeconds: secondsInHour,
};
const CODES_PER_EMAIL_AND_IP: RateLimit = {
  name: 'codes_per_email_and_ip',
  maxCount: 5,
  windowSeconds: secondsInHour,
};
const CODES_PER_EMAIL: RateLimit = {
  name: 'codes_per_email',
  maxCount: 30,
  windowSeconds: secondsInDay,
};

function buildCodeEmail(email: string, code: string): Email {
  return {
    to: email,
    subject: `${code} is your Tadasa code`,
    text: [
      `Your Tadasa code is ${code}. It works for ${CODE_LIFETIME_MINUTES} minutes.`,
      'If you did not ask for it, you can ignore this email.',
    ].join('\n\n'),
  };
}

export async function sendSignInCode(
  { pool, mailer, logger }: AppContext,
  email: string,
  ipAddress: string,
): Promise<void> {
  // In this order, requests that one IP address is refused do not use up the email's daily limit.
  await consumeRateLimit(pool, CODES_PER_IP, ipAddress);
  await consumeRateLimit(pool, CODES_PER_EMAIL_AND_IP, `${email} ${ipAddress}`);
  await consumeRateLimit(pool, CODES_PER_EMAIL, email);

  const code = String(randomInt(10 ** CODE_DIGIT_COUNT)).padStart(CODE_DIGIT_COUNT, '0');
  const expiresAt = addMinutes(new Date(), CODE_LIFETIME_MINUTES);
  await replaceSignInCode(pool, email, hashSecret(code), expiresAt);
  try {
    await mailer.sendEmail(buildCodeEmail(email, code));
  } catch (error) {
    logger.error({ err: error }, 'sign-in code was not sent');
    throw new ApiError('mail_unavailable', 'SMTP server did not accept the message');
  }
}

/** Takes the pool, not a transaction: a failed attempt must stay counted. */
export async function consumeSignInCode(pool: Pool, email: string, code: string): Promise<void> {
  const storedCode = await incrementAttemptCount(pool, email);
  const isUsable =
    storedCode !== null &&
    storedCode.attemptCount <= MAX_ATTEMPT_COUNT &&
    storedCode.expiresAt > new Date();
  if (!isUsable || !(await deleteMatchingSignInCode(pool, email, hashSecret(code)))) {
    throw new ApiError('code_invalid', 'code is wrong, expired, used or out of attempts');
  }
}

export async function signInWithCode(
  pool: Pool,
  email: string,
  code: string,
): Promise<SignInResult> {
  await consumeSignInCode(pool, email, code);
  return runInTransaction(pool, async (transaction) => {
    const { userId, isNew } = await findOrInsertUser(transaction, email, new Date());
    const { isSuspended } = await lockSuspensionStatus(transaction, userId);
    if (isSuspended) throw new ApiError('account_suspended', `User ${userId} is suspended`);
    return { token: await createSession(transaction, userId), isNew };
  });
}
