import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { ClassDetailBody } from '../components/class-detail/ClassDetailBody';
import { ClassDetailCover, COVER_HEIGHT } from '../components/class-detail/ClassDetailCover';
import { ClassDetailFooter } from '../components/class-detail/ClassDetailFooter';
import { OverlayHeader } from '../components/common/OverlayHeader';
import { PlaceholderScreen } from '../components/common/PlaceholderScreen';
import { Screen } from '../components/common/Screen';
import { ShareButton } from '../components/share/ShareButton';
import { usePullToRefresh } from '../hooks/usePullToRefresh';
import { useScrollThreshold } from '../hooks/useScrollThreshold';
import type { MainScreenProps } from '../navigation/routeTypes';
import { useGetClassQuery } from '../services/api/generatedApi';

export function ClassDetailScreen({ route }: MainScreenProps<'ClassDetail'>): ReactElement {
  const query = useGetClassQuery({ classId: route.params.classId });
  const refreshControl = usePullToRefresh(query.refetch);
  const [isCollapsed, handleScroll] = useScrollThreshold(COVER_HEIGHT / 2);

  const yogaClass = query.error?.code === 'not_found' ? undefined : query.currentData;
  if (!yogaClass) {
    return (
      <PlaceholderScreen title="Class" query={query} errorTitle="We couldn’t load this class" />
    );
  }

  return (
    <Screen>
      <OverlayHeader
        title="Class"
        isCollapsed={isCollapsed}
        buttonVariant="floating"
        renderAction={(variant) =>
          yogaClass.status !== 'draft' && (
            <ShareButton
              title={yogaClass.title}
              appPath={`classes/${yogaClass.id}`}
              variant={variant}
            />
          )
        }
      />
      <ScrollView refreshControl={refreshControl} scrollEventThrottle={32} onScroll={handleScroll}>
        <ClassDetailCover yogaClass={yogaClass} />
        <ClassDetailBody yogaClass={yogaClass} />
      </ScrollView>
      <ClassDetailFooter yogaClass={yogaClass} />
    </Screen>
  );
}
