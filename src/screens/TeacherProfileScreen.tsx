import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { ClassListItem } from '../components/classes/ClassListItem';
import { Column } from '../components/common/Layout';
import { OverlayHeader } from '../components/common/OverlayHeader';
import { PagedList } from '../components/common/PagedList';
import { PlaceholderScreen } from '../components/common/PlaceholderScreen';
import { Screen } from '../components/common/Screen';
import { Section } from '../components/common/Section';
import { StateView } from '../components/common/StateView';
import { LabelButton } from '../components/common/LabelButton';
import { ShareButton } from '../components/share/ShareButton';
import { TeacherAbout } from '../components/teacher/TeacherAbout';
import { TeacherHeader } from '../components/teacher/TeacherHeader';
import { usePagedItems } from '../hooks/usePagedItems';
import { useScrollThreshold } from '../hooks/useScrollThreshold';
import type { MainScreenProps } from '../navigation/routeTypes';
import { useGetTeacherQuery, type ClassSummary } from '../services/api/generatedApi';
import { pagedApi } from '../services/api/pagedApi';
import { spacing } from '../theme/metrics';
import { formatCount, getFirstName } from '../utils/textFormat';

/** The scroll offset at which the name reaches the back button. */
const COLLAPSE_OFFSET = 64;

function renderClass({ item }: { item: ClassSummary }): ReactElement {
  return <ClassListItem yogaClass={item} variant="teacher" />;
}

export function TeacherProfileScreen({
  route,
  navigation,
}: MainScreenProps<'TeacherProfile'>): ReactElement {
  const { teacherId } = route.params;
  const teacherQuery = useGetTeacherQuery({ teacherId });
  const classesQuery = pagedApi.useListTeacherClassPagesInfiniteQuery({ teacherId });
  const classes = usePagedItems(classesQuery);
  const [isCollapsed, handleScroll] = useScrollThreshold(COLLAPSE_OFFSET);

  const teacher = teacherQuery.error?.code === 'not_found' ? undefined : teacherQuery.currentData;
  if (!teacher) {
    return (
      <PlaceholderScreen
        title="Teacher"
        query={teacherQuery}
        errorTitle="We couldn’t load this teacher"
      />
    );
  }

  const firstName = getFirstName(teacher.displayName);

  return (
    <Screen>
      <OverlayHeader
        title={firstName}
        isCollapsed={isCollapsed}
        buttonVariant="header"
        renderAction={(variant) => (
          <ShareButton
            title={teacher.displayName}
            appPath={`teachers/${teacherId}`}
            variant={variant}
          />
        )}
      />
      <PagedList
        query={classesQuery}
        relatedQuery={teacherQuery}
        items={classes}
        renderItem={renderClass}
        onScroll={handleScroll}
        header={
          <Column gap="xl" style={styles.header}>
            <TeacherHeader teacher={teacher} />
            <TeacherAbout teacher={teacher} />
            <Section
              title="Upcoming classes"
              note={formatCount(teacher.upcomingClassCount, 'class', 'classes')}
            />
          </Column>
        }
        emptyState={
          <StateView
            illustration="lotus"
            title="Nothing scheduled yet"
            message={`${firstName}’s next classes will appear here.`}
          >
            <LabelButton
              label="Find other classes"
              variant="tint"
              onPress={() => navigation.popTo('Tabs', { screen: 'Discover' })}
            />
          </StateView>
        }
        errorTitle="We couldn’t load classes"
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ header: { paddingBottom: spacing.md } });
