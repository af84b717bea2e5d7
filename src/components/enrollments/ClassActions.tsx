import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useMainNavigation } from '../../navigation/useMainNavigation';
import type { ClassDetail } from '../../services/api/generatedApi';
import { spacing } from '../../theme/metrics';
import { AppText } from '../common/AppText';
import { IconTile } from '../common/IconTile';
import { Row } from '../common/Layout';
import { Touchable } from '../common/Touchable';
import { useClassSeries } from '../series/useClassSeries';

const ACTIONS = [
  { screen: 'Announcement', label: 'Announce', icon: 'megaphone-outline' },
  { screen: 'DuplicateClass', label: 'Duplicate', icon: 'copy-outline' },
  { screen: 'ExtendSeries', label: 'Extend series', icon: 'repeat' },
] as const;

export function ClassActions({ yogaClass }: { yogaClass: ClassDetail }): ReactElement {
  const navigation = useMainNavigation();
  const series = useClassSeries(yogaClass);
  const isAvailableByScreen = {
    Announcement: yogaClass.enrolledCount > 0,
    DuplicateClass: true,
    ExtendSeries: series?.canExtend ?? yogaClass.seriesId !== null,
  };
  return (
    <Row align="flex-start">
      {ACTIONS.filter(({ screen }) => isAvailableByScreen[screen]).map(
        ({ screen, label, icon }) => (
          <Touchable
            key={screen}
            aria-label={label}
            onPress={() => navigation.navigate(screen, { classId: yogaClass.id })}
            style={styles.action}
          >
            <IconTile icon={icon} />
            <AppText variant="micro" color="brandForeground" align="center">
              {label}
            </AppText>
          </Touchable>
        ),
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ action: { flex: 1, alignItems: 'center', gap: spacing.xs } });
