import type { ReactElement } from 'react';
import type { RequestError } from '../../services/api/errorMessages';
import { ErrorState } from './ErrorState';
import { SkeletonList } from './SkeletonList';

export interface QueryStatus {
  error?: RequestError;
  isFetching: boolean;
  refetch: () => Promise<unknown>;
}

interface QueryPlaceholderProps {
  query: QueryStatus;
  errorTitle: string;
}

/** What a query shows until it has data: a skeleton, or its error with a retry. */
export function QueryPlaceholder({ query, errorTitle }: QueryPlaceholderProps): ReactElement {
  if (!query.error || query.isFetching) return <SkeletonList />;
  return <ErrorState title={errorTitle} error={query.error} onRetry={query.refetch} />;
}
