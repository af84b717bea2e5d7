import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAdapters } from '../../contexts/EnvironmentContext';
import type { ClassDetail } from '../../services/api/generatedApi';
import { useTheme } from '../../theme/theme';
import { ClassCover, getCoverArtName } from '../classes/ClassCover';
import { ScreenStatusBar } from '../common/ScreenStatusBar';

export const COVER_HEIGHT = 248;
const DARK_ART_NAMES = ['moon', 'lotus'];

export function ClassDetailCover({ yogaClass }: { yogaClass: ClassDetail }): ReactElement {
  const { Gradient } = useAdapters();
  const { colors } = useTheme();
  const hasPhoto = yogaClass.coverPhotoUrl !== null;
  const isDark = hasPhoto || DARK_ART_NAMES.includes(getCoverArtName(yogaClass));
  return (
    <View style={styles.cover}>
      <ScreenStatusBar content={isDark ? 'light' : 'dark'} />
      <ClassCover yogaClass={yogaClass} />
      {hasPhoto && (
        <View style={styles.statusBarScrim}>
          <Gradient colors={[colors.scrim, colors.transparent]} locations={[0, 1]} angle={180} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  cover: { height: COVER_HEIGHT },
  statusBarScrim: { height: 96 },
});
