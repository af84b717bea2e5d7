import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { IconButton } from '../components/common/IconButton';
import { LabelButton } from '../components/common/LabelButton';
import { Column, Row } from '../components/common/Layout';
import { ListCardItem } from '../components/common/ListCardItem';
import { Notice } from '../components/common/Notice';
import { OfflineBanner } from '../components/common/OfflineBanner';
import { PagedList } from '../components/common/PagedList';
import { PlaceholderScreen } from '../components/common/PlaceholderScreen';
import { Screen } from '../components/common/Screen';
import { Section } from '../components/common/Section';
import { StackHeader } from '../components/common/StackHeader';
import { StateView } from '../components/common/StateView';
import { StickyFooter } from '../components/common/StickyFooter';
import { TextLink } from '../components/common/TextLink';
import { CancelClassSheet } from '../components/enrollments/CancelClassSheet';
import { EnrollmentRow } from '../components/enrollments/EnrollmentRow';
import { EnrollmentSummaryCard } from '../components/enrollments/EnrollmentSummaryCard';
import { WaitlistLinkCard } from '../components/waitlist/WaitlistLinkCard';
import { usePagedItems } from '../hooks/usePagedItems';
import type { MainScreenProps } from '../navigation/routeTypes';
import { useGetClassQuery } from '../services/api/generatedApi';
import { pagedApi } from '../services/api/pagedApi';
import { spacing } from '../theme/metrics';

export function EnrollmentsScreen({
  route,
  navigation,
}: MainScreenProps<'Enrollments'>): ReactElement {
  const { classId } = route.params;
  const classQuery = useGetClassQuery({ classId });
  const query = pagedApi.useListEnrollmentPagesInfiniteQuery({ classId });
  const enrollments = usePagedItems(query);
  const [isCancelVisible, setIsCancelVisible] = useState(false);
  const [isManaging, setIsManaging] = useState(false);

  const yogaClass = classQuery.currentData;
  if (!yogaClass) {
    return (
      <PlaceholderScreen
        title="Enrollments"
        query={classQuery}
        errorTitle="We couldn’t load this class"
      />
    );
  }

  const totals = query.currentData?.pages[0]?.totals;
  const canManage = enrollments?.some(({ canRemove }) => canRemove);
  const header = (
    <Column gap="lg" style={styles.header}>
      <EnrollmentSummaryCard yogaClass={yogaClass} totals={totals} />
      <WaitlistLinkCard classId={classId} waitlistCount={totals?.waitlistCount} />
      {yogaClass.status === 'cancelled' && (
        <Notice
          tone="danger"
          title="You cancelled this class"
          message={yogaClass.cancelReason ?? undefined}
        />
      )}
      {enrollments?.length !== 0 && (
        <Row gap="lg">
          <Column flex={1}>
            <Section
              title="Students"
              note={yogaClass.priceMinor > 0 ? 'Unpaid first' : undefined}
            />
          </Column>
          {canManage && (
            <TextLink
              label={isManaging ? 'Done' : 'Manage'}
              onPress={() => setIsManaging(!isManaging)}
            />
          )}
        </Row>
      )}
    </Column>
  );

  return (
    <Screen>
      <StackHeader
        title="Enrollments"
        action={
          yogaClass.canEdit && (
            <IconButton
              icon="create-outline"
              accessibilityLabel="Edit class"
              variant="header"
              onPress={() => navigation.navigate('EditClass', { classId })}
            />
          )
        }
      />
      <OfflineBanner detail="Connect to make changes." />
      <PagedList
        query={query}
        relatedQuery={classQuery}
        items={enrollments}
        renderItem={({ item, index }) => (
          <ListCardItem isFirst={index === 0} isLast={item === enrollments?.at(-1)}>
            <EnrollmentRow enrollment={item} action={isManaging && canManage ? 'remove' : 'chat'} />
          </ListCardItem>
        )}
        ItemSeparatorComponent={null}
        header={header}
        emptyState={
          <StateView
            illustration="lotus"
            title="No students"
            message={
              yogaClass.canEdit
                ? 'Students appear here as soon as they book.'
                : 'Nobody was booked on this class.'
            }
          />
        }
        errorTitle="We couldn’t load the students"
      />
      {yogaClass.canCancel && (
        <StickyFooter>
          <LabelButton
            label="Cancel class"
            variant="dangerOutline"
            onPress={() => setIsCancelVisible(true)}
          />
        </StickyFooter>
      )}
      <CancelClassSheet
        key={classId}
        yogaClass={yogaClass}
        isVisible={isCancelVisible}
        onClose={() => setIsCancelVisible(false)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ header: { paddingBottom: spacing.md } });
