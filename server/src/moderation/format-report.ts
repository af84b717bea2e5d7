import type { OpenReport } from './report-repository.js';

/** What a terminal would act on and JSON.stringify leaves as it is: DEL, C1, bidi controls, separators. */
const TERMINAL_CONTROL_PATTERN = /[\p{Control}\p{Bidi_Control}\u2028\u2029]/gu;

function escapeCharacter(character: string): string {
  return `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`;
}

/** Returns a user's text as one quoted line, which cannot move the cursor or imitate other output. */
function quoteText(text: string): string {
  return JSON.stringify(text.trim()).replace(TERMINAL_CONTROL_PATTERN, escapeCharacter);
}

export function formatReport(report: OpenReport): string {
  const authorStatus = report.isAuthorSuspended ? 'suspended' : 'active';
  return [
    `Report ${report.id}  ${report.createdAt.toISOString()}  ${report.reason}`,
    `  Subject:  ${report.subjectType} ${report.subjectId}`,
    `  Author:   ${report.authorId} ${quoteText(report.authorName)} (${authorStatus}, earlier removals: ${report.removalCount})`,
    `  Content:  ${quoteText(report.content)}`,
    ...(report.photoId ? [`  Photo:    /photos/${report.photoId}`] : []),
    `  Reporter: ${report.reporterId ?? 'deleted account'}`,
    ...(report.details ? [`  Details:  ${quoteText(report.details)}`] : []),
  ].join('\n');
}
