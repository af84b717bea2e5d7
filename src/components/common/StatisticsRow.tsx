import { Fragment, type ReactElement } from 'react';
import { AppText } from './AppText';
import { Divider } from './Divider';
import { Column, Row } from './Layout';

/** A longer value, such as a total in IDR, does not fit a third of the width. */
const MAX_COLUMN_VALUE_LENGTH = 8;

interface StatisticsRowProps {
  statistics: { label: string; value: string }[];
  valueVariant?: 'heading' | 'title';
}

export function StatisticsRow({
  statistics,
  valueVariant = 'heading',
}: StatisticsRowProps): ReactElement {
  if (statistics.some(({ value }) => value.length > MAX_COLUMN_VALUE_LENGTH)) {
    return (
      <Column gap="xs">
        {statistics.map(({ label, value }) => (
          <Row
            key={label}
            gap="md"
            justify="space-between"
            accessible
            aria-label={`${value} ${label}`}
          >
            <AppText variant="footnote" color="textSecondary">
              {label}
            </AppText>
            <AppText variant={valueVariant}>{value}</AppText>
          </Row>
        ))}
      </Column>
    );
  }
  return (
    <Row gap="sm" align="flex-start">
      {statistics.map(({ label, value }, index) => (
        <Fragment key={label}>
          {index > 0 && <Divider />}
          <Column flex={1} accessible aria-label={`${value} ${label}`}>
            <AppText variant={valueVariant} align="center">
              {value}
            </AppText>
            <AppText variant="micro" color="textSecondary" align="center">
              {label}
            </AppText>
          </Column>
        </Fragment>
      ))}
    </Row>
  );
}
