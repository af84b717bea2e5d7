import type { ReactElement, ReactNode } from 'react';
import { AppText } from './AppText';
import { Column, Row } from './Layout';

interface SectionProps {
  title: string;
  /** Secondary text opposite the title. */
  note?: string;
  action?: ReactNode;
  children?: ReactNode;
}

export function Section({ title, note, action, children }: SectionProps): ReactElement {
  return (
    <Column gap="md">
      <Row gap="md" justify="space-between">
        <AppText role="heading" variant="heading">
          {title}
        </AppText>
        {note !== undefined && (
          <AppText variant="footnote" color="textSecondary">
            {note}
          </AppText>
        )}
        {action}
      </Row>
      {children}
    </Column>
  );
}
