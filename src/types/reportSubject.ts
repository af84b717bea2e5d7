import type { NewReport, UserSummary } from '../services/api/generatedApi';

export interface ReportSubject extends Pick<NewReport, 'subjectType' | 'subjectId'> {
  author: UserSummary;
  /** The reported text, which the form quotes. */
  excerpt?: string;
}
