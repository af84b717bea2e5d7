import { z } from 'zod';
import { timestampSchema } from '../http/field-schemas.js';

/** The part of an entry that Class Detail shows. It is here because `waitlist` imports `classes`. */
export const waitlistStatusSchema = z
  .object({
    position: z.int().describe('1 is offered the next free seat. 0 while holding an offer'),
    offerExpiresAt: timestampSchema.nullable().describe('Set while a seat is reserved'),
  })
  .meta({ id: 'WaitlistStatus' });
export type WaitlistStatus = z.output<typeof waitlistStatusSchema>;

/** The select list of a WaitlistStatus. The query needs `waitlist_entries`. */
export const WAITLIST_STATUS_COLUMNS = `
  (
    SELECT count(*)
    FROM waitlist_entries AS waiting_entries
    WHERE waiting_entries.class_id = waitlist_entries.class_id
      AND waiting_entries.sequence_number <= waitlist_entries.sequence_number
      AND waiting_entries.offer_expires_at IS NULL
  ) AS position,
  waitlist_entries.offer_expires_at AS "offerExpiresAt"`;
