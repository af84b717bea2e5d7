import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import type { ClassSummary } from '../../services/api/generatedApi';
import { selectByHash } from '../../utils/selectByHash';
import { CoverArt, type CoverArtName } from '../common/CoverArt';
import { ServerPhoto } from '../common/ServerPhoto';

type CoverSource = Pick<ClassSummary, 'categoryId' | 'categoryName' | 'format' | 'coverPhotoUrl'>;

const ART_BY_CATEGORY_NAME = new Map<string, CoverArtName>([
  ['Hatha', 'sunrise'],
  ['Vinyasa', 'ocean'],
  ['Nidra', 'moon'],
  ['Breathwork', 'forest'],
  ['Ashtanga', 'dunes'],
  ['Yin', 'lotus'],
  ['Meditation', 'stones'],
]);

export function getCoverArtName({ categoryId, categoryName, format }: CoverSource): CoverArtName {
  if (format === 'retreat') return 'mountains';
  return (
    ART_BY_CATEGORY_NAME.get(categoryName) ??
    selectByHash(categoryId, ['mountains', ...ART_BY_CATEGORY_NAME.values()])
  );
}

interface ClassCoverProps {
  yogaClass: CoverSource;
  /** Defaults to covering the parent. */
  style?: StyleProp<ViewStyle>;
}

export function ClassCover({
  yogaClass,
  style = StyleSheet.absoluteFill,
}: ClassCoverProps): ReactElement {
  return (
    <View style={[styles.cover, style]}>
      <CoverArt name={getCoverArtName(yogaClass)} />
      {yogaClass.coverPhotoUrl !== null && <ServerPhoto path={yogaClass.coverPhotoUrl} />}
    </View>
  );
}

const styles = StyleSheet.create({ cover: { overflow: 'hidden' } });
