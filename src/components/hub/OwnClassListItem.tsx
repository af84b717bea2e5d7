import { memo, type ReactElement } from 'react';
import { useMainNavigation } from '../../navigation/useMainNavigation';
import type { ClassSummary } from '../../services/api/generatedApi';
import { CapacityBar } from '../classes/CapacityBar';
import { ClassSummaryRow } from '../classes/ClassSummaryRow';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Divider } from '../common/Divider';
import { Icon } from '../common/Icon';
import { Row } from '../common/Layout';
import { StatusTag } from '../common/StatusTag';
import { Touchable } from '../common/Touchable';

export const OwnClassListItem = memo(function OwnClassListItem({
  yogaClass,
}: {
  yogaClass: ClassSummary;
}): ReactElement {
  const navigation = useMainNavigation();
  const { id, status, enrolledCount, capacity } = yogaClass;
  const isDraft = status === 'draft';
  return (
    <Touchable
      onPress={() => navigation.navigate(isDraft ? 'EditClass' : 'Enrollments', { classId: id })}
    >
      <Card>
        <ClassSummaryRow
          yogaClass={yogaClass}
          trailing={!isDraft && <Icon name="chevron-forward" />}
        />
        {isDraft || status === 'cancelled' ? (
          <>
            <Divider />
            <Row justify="space-between">
              {isDraft ? (
                <StatusTag label="draft" tone="muted" />
              ) : (
                <StatusTag label="cancelled" tone="danger" icon="close" />
              )}
              {isDraft && (
                <AppText variant="label" color="brandForeground">
                  Continue editing
                </AppText>
              )}
            </Row>
          </>
        ) : (
          <Row gap="lg">
            <CapacityBar yogaClass={yogaClass} height={6} />
            <AppText variant="footnoteStrong">
              {enrolledCount}/{capacity} enrolled
            </AppText>
          </Row>
        )}
      </Card>
    </Touchable>
  );
});
