import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { usePagedItems } from '../../hooks/usePagedItems';
import type { ClassTab } from '../../navigation/routeTypes';
import { useMainNavigation } from '../../navigation/useMainNavigation';
import { useGetMyClassCountsQuery } from '../../services/api/generatedApi';
import { pagedApi } from '../../services/api/pagedApi';
import { spacing } from '../../theme/metrics';
import { formatNumber } from '../../utils/textFormat';
import { AppText } from '../common/AppText';
import { LabelButton } from '../common/LabelButton';
import { Column, Row } from '../common/Layout';
import { PagedList } from '../common/PagedList';
import { StateView } from '../common/StateView';
import { UnderlineTabs } from '../common/UnderlineTabs';
import { EarningsLinkCard } from '../earnings/EarningsLinkCard';
import { PayoutStatusCard } from '../payouts/PayoutStatusCard';
import { OwnClassListItem } from './OwnClassListItem';

const EMPTY_STATE_BY_TAB = {
  draft: {
    illustration: 'stones',
    title: 'No drafts',
    message: 'Save a class as a draft to finish it later.',
  },
  published: {
    illustration: 'ocean',
    title: 'No published classes',
    message: 'Create a class, and students can book it straight away.',
  },
  past: {
    illustration: 'dunes',
    title: 'No past classes',
    message: 'Classes that have ended or were cancelled appear here.',
  },
} as const;

function formatTabLabel(name: string, count = 0): string {
  return count === 0 ? name : `${name} · ${formatNumber(count)}`;
}

interface TeacherHubProps {
  tab: ClassTab;
  onTabChange: (tab: ClassTab) => void;
}

export function TeacherHub({ tab, onTabChange }: TeacherHubProps): ReactElement {
  const navigation = useMainNavigation();
  const countsQuery = useGetMyClassCountsQuery();
  const query = pagedApi.useListMyClassPagesInfiniteQuery({ tab });
  const classes = usePagedItems(query);
  const tabOptions = [
    { value: 'draft', label: formatTabLabel('Drafts', countsQuery.data?.draft) },
    { value: 'published', label: formatTabLabel('Published', countsQuery.data?.published) },
    { value: 'past', label: 'Past' },
  ] as const;

  const header = (
    <Column gap="lg" style={styles.header}>
      <Column gap="md">
        <PayoutStatusCard />
        <EarningsLinkCard />
      </Column>
      <Column gap="xs">
        <Row gap="sm" justify="space-between" wrap>
          <AppText role="heading" variant="title">
            My Classes
          </AppText>
          <LabelButton
            label="Create Class"
            icon="add"
            size="compact"
            onPress={() => navigation.navigate('CreateClass')}
          />
        </Row>
        <UnderlineTabs options={tabOptions} value={tab} onChange={onTabChange} />
      </Column>
    </Column>
  );

  return (
    <PagedList
      query={query}
      relatedQuery={countsQuery}
      items={classes}
      renderItem={({ item }) => <OwnClassListItem yogaClass={item} />}
      header={header}
      emptyState={<StateView {...EMPTY_STATE_BY_TAB[tab]} />}
      errorTitle="We couldn’t load your classes"
    />
  );
}

const styles = StyleSheet.create({ header: { paddingBottom: spacing.lg } });
