import { addSeconds } from 'date-fns';
import { secondsInHour } from 'date-fns/constants';

const FIRST_RETRY_DELAY_SECONDS = 10;
const MAX_RETRY_DELAY_SECONDS = secondsInHour;

/** For a job that enqueues its own retries, because the job runner stops after 25 attempts. */
export function getRetryTime(retryCount: number): Date {
  const delaySeconds = FIRST_RETRY_DELAY_SECONDS * 2 ** retryCount;
  return addSeconds(new Date(), Math.min(delaySeconds, MAX_RETRY_DELAY_SECONDS));
}
