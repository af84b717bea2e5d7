import type { ReactElement } from 'react';
import { formatMonth } from '../../utils/dateFormat';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Column, Row } from '../common/Layout';
import { ExportButton } from './ExportButton';

export function ExportCard({ month }: { month: string }): ReactElement {
  const [year = ''] = month.split('-');
  return (
    <Card>
      <Column gap="xxs">
        <AppText role="heading" variant="heading">
          Export as CSV
        </AppText>
        <AppText variant="footnote" color="textSecondary">
          One row for each payment, for a spreadsheet or your accountant.
        </AppText>
      </Column>
      <Row gap="sm" wrap>
        <ExportButton
          label={formatMonth(month)}
          periodName={month}
          firstMonth={month}
          lastMonth={month}
        />
        <ExportButton
          label={`All of ${year}`}
          periodName={year}
          firstMonth={`${year}-01`}
          lastMonth={`${year}-12`}
        />
      </Row>
    </Card>
  );
}
