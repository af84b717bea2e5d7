import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sizes } from '../../theme/metrics';
import { IconButton } from './IconButton';
import { Row } from './Layout';
import { StackHeader } from './StackHeader';

type ButtonVariant = 'floating' | 'header';

interface OverlayHeaderProps {
  title: string;
  isCollapsed: boolean;
  buttonVariant: ButtonVariant;
  /** Returns an IconButton for the right side. */
  renderAction: (variant: ButtonVariant) => ReactNode;
}

/** A back button over a cover that scrolls. It becomes a StackHeader once the cover has collapsed. */
export function OverlayHeader({
  title,
  isCollapsed,
  buttonVariant,
  renderAction,
}: OverlayHeaderProps): ReactElement {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  return (
    <View style={styles.header}>
      {isCollapsed ? (
        <StackHeader title={title} action={renderAction('header')} />
      ) : (
        <Row justify="space-between" style={[styles.buttons, { marginTop: insets.top }]}>
          <IconButton
            icon="chevron-back"
            accessibilityLabel="Back"
            variant={buttonVariant}
            onPress={() => navigation.goBack()}
          />
          {renderAction(buttonVariant)}
        </Row>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { position: 'absolute', top: 0, width: '100%', zIndex: 1, pointerEvents: 'box-none' },
  buttons: { paddingTop: 6, paddingHorizontal: sizes.screenPadding, pointerEvents: 'box-none' },
});
