import type { Pool } from 'pg';
import { z } from 'zod';
import { ApiError } from '../http/api-error.js';
import { idSchema } from '../http/field-schemas.js';
import { formatReport } from './format-report.js';
import { listOpenReports } from './report-repository.js';
import { dismissReport, removeReportedContent } from './resolution-service.js';
import { reinstateUser, suspendUser } from './suspension-service.js';

const USAGE = `Usage: npm run moderate -- <action>
  list                 Print the open reports, oldest first
  dismiss <reportId>   Close a report and change nothing else
  remove <reportId>    Remove the reported content; a class is also cancelled and refunded
  suspend <userId>     Stop sign-in; cancel and refund upcoming classes and bookings
  reinstate <userId>   End a suspension`;

const argumentsSchema = z.union([
  z.tuple([z.literal('list')]),
  z.tuple([z.enum(['dismiss', 'remove', 'suspend', 'reinstate']), idSchema]),
]);

/** Returns the text to print. The message of an ApiError is meant for the operator. */
export async function runModerationCommand(
  pool: Pool,
  commandArguments: string[],
): Promise<string> {
  const parsedArguments = argumentsSchema.safeParse(commandArguments).data;
  if (!parsedArguments) throw new ApiError('validation_failed', USAGE);

  const [action, id] = parsedArguments;
  switch (action) {
    case 'list': {
      const reports = await listOpenReports(pool);
      return [...reports.map(formatReport), `Open reports: ${reports.length}`].join('\n\n');
    }
    case 'dismiss':
      await dismissReport(pool, id);
      return `Dismissed report ${id}`;
    case 'remove': {
      const { subjectType, subjectId } = await removeReportedContent(pool, id);
      return `Removed the content of ${subjectType} ${subjectId}`;
    }
    case 'suspend':
      await suspendUser(pool, id);
      return `Suspended user ${id}`;
    case 'reinstate':
      await reinstateUser(pool, id);
      return `Reinstated user ${id}`;
  }
}
