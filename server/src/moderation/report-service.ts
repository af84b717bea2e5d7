import { secondsInDay } from 'date-fns/constants';
import type { Database } from '../database/queries.js';
import { ApiError } from '../http/api-error.js';
import { consumeRateLimit, type RateLimit } from '../http/rate-limit.js';
import { upsertReport } from './report-repository.js';
import type { NewReport } from './report-schemas.js';
import { findSubject } from './subject-repository.js';

const REPORT_LIMIT: RateLimit = {
  name: 'reports_per_user',
  maxCount: 30,
  windowSeconds: secondsInDay,
};

export async function createReport(
  database: Database,
  reporterId: string,
  report: NewReport,
): Promise<void> {
  const subject = await findSubject(database, reporterId, report);
  if (!subject) {
    throw new ApiError(
      'not_found',
      `subjectId matches no ${report.subjectType} that the caller can report`,
    );
  }
  await consumeRateLimit(database, REPORT_LIMIT, reporterId);
  await upsertReport(database, reporterId, { ...report, ...subject }, new Date());
}
