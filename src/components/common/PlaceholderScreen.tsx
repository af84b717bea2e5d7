import type { ReactElement } from 'react';
import { QueryPlaceholder, type QueryStatus } from './QueryPlaceholder';
import { Screen } from './Screen';
import { ScrollContent } from './ScrollContent';
import { StackHeader } from './StackHeader';

interface PlaceholderScreenProps {
  title: string;
  query: QueryStatus;
  errorTitle: string;
}

/** A whole stack screen whose query has no data yet. */
export function PlaceholderScreen({
  title,
  query,
  errorTitle,
}: PlaceholderScreenProps): ReactElement {
  return (
    <Screen>
      <StackHeader title={title} />
      <ScrollContent>
        <QueryPlaceholder query={query} errorTitle={errorTitle} />
      </ScrollContent>
    </Screen>
  );
}
