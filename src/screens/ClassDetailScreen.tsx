import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ClassDetailBody } from '../components/class-detail/ClassDetailBody';
import { ClassDetailCover, COVER_HEIGHT } from '../components/class-detail/ClassDetailCover';
import { ClassDetailFooter } from '../components/class-detail/ClassDetailFooter';
import { IconButton } from '../components/common/IconButton';
import { Row } from '../components/common/Layout';
import { PlaceholderScreen } from '../components/common/PlaceholderScreen';
import { Screen } from '../components/common/Screen';
import { StackHeader } from '../components/common/StackHeader';
import { usePullToRefresh } from '../hooks/usePullToRefresh';
import type { MainScreenProps } from '../navigation/routeTypes';
import { useGetClassQuery } from '../services/api/generatedApi';
import { sizes } from '../theme/metrics';

export function ClassDetailScreen({
  route,
  navigation,
}: MainScreenProps<'ClassDetail'>): ReactElement {
  const insets = useSafeAreaInsets();
  const query = useGetClassQuery({ classId: route.params.classId });
  const refreshControl = usePullToRefresh(query.refetch);
  const [isCoverVisible, setIsCoverVisible] = useState(true);

  const yogaClass = query.error?.code === 'not_found' ? undefined : query.currentData;
  if (!yogaClass)
    return (
      <PlaceholderScreen title="Class" query={query} errorTitle="We couldn’t load this class" />
    );

  return (
    <Screen>
      <View style={styles.header}>
        {isCoverVisible ? (
          <Row justify="space-between" style={[styles.coverButtons, { marginTop: insets.top }]}>
            <IconButton
              icon="chevron-back"
              accessibilityLabel="Back"
              variant="floating"
              onPress={() => navigation.goBack()}
            />
          </Row>
        ) : (
          <StackHeader title="Class" />
        )}
      </View>
      <ScrollView
        refreshControl={refreshControl}
        scrollEventThrottle={32}
        onScroll={({ nativeEvent }) =>
          setIsCoverVisible(nativeEvent.contentOffset.y < COVER_HEIGHT / 2)
        }
      >
        <ClassDetailCover yogaClass={yogaClass} />
        <ClassDetailBody yogaClass={yogaClass} />
      </ScrollView>
      <ClassDetailFooter yogaClass={yogaClass} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { position: 'absolute', top: 0, width: '100%', zIndex: 1, pointerEvents: 'box-none' },
  coverButtons: {
    paddingTop: 6,
    paddingHorizontal: sizes.screenPadding,
    pointerEvents: 'box-none',
  },
});
