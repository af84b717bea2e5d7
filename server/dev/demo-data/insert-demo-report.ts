import { upsertBlock } from '../../src/blocks/block-repository.js';
import { createReport } from '../../src/moderation/report-service.js';
import { MAYA, type DemoPerson } from './demo-people.js';
import { findOrInsertDemoUser, type DemoContext } from './insert-demo-users.js';

const SPAMMER: DemoPerson = {
  displayName: 'Victor Crane',
  city: MAYA.city,
  bio: 'Double your savings while you meditate. Ask me how!',
};

/** The demo student has reported and blocked one user. */
export async function insertDemoReport(context: DemoContext): Promise<void> {
  const reporterId = await findOrInsertDemoUser(context, MAYA);
  const subjectId = await findOrInsertDemoUser(context, SPAMMER);
  await upsertBlock(context.transaction, reporterId, subjectId, context.now);
  await createReport(context.transaction, reporterId, {
    subjectType: 'user',
    subjectId,
    reason: 'spam',
    details: 'He offered everyone an investment after class.',
  });
}
