import type { ReactElement } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import LogoMark from '../assets/logo-mark.svg';
import { EmailForm } from '../components/auth/EmailForm';
import { SignInTerms } from '../components/auth/SignInTerms';
import { AppText } from '../components/common/AppText';
import { CoverArt } from '../components/common/CoverArt';
import { Column } from '../components/common/Layout';
import { Notice } from '../components/common/Notice';
import { Screen } from '../components/common/Screen';
import { ScreenStatusBar } from '../components/common/ScreenStatusBar';
import type { SignInScreenProps } from '../navigation/routeTypes';
import { useAppSelector } from '../store/hooks';
import { radii, sizes, spacing } from '../theme/metrics';
import { createStyleHook } from '../theme/theme';

const LOGO_TILE_SIZE = 72;
/** Keeps the button under the email field above the keyboard. */
const KEYBOARD_CLEARANCE = 140;

export function WelcomeScreen({ navigation }: SignInScreenProps<'Welcome'>): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const hasSessionExpired = useAppSelector((state) => state.session.status === 'expired');

  return (
    <Screen color="surface">
      <ScreenStatusBar content="dark" />
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_CLEARANCE}
        bounces={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.container}
      >
        <View style={styles.art}>
          <CoverArt name="sunrise" />
        </View>
        <Column gap="xxl" style={[styles.panel, { paddingBottom: insets.bottom + spacing.xl }]}>
          <Column gap="xs" align="center" style={styles.introduction}>
            <View style={styles.logoTile}>
              <LogoMark width={60} height={60} />
            </View>
            <AppText role="heading" variant="wordmark">
              Tadasa
            </AppText>
            <AppText variant="input" color="textSecondary" align="center">
              Yoga, meditation and retreats,{'\n'}near you and around the world.
            </AppText>
          </Column>
          {hasSessionExpired && (
            <Notice
              tone="info"
              title="Your session has ended"
              message="Sign in again to continue."
            />
          )}
          <EmailForm onCodeSent={(email) => navigation.navigate('CodeEntry', { email })} />
          <SignInTerms />
        </Column>
      </KeyboardAwareScrollView>
    </Screen>
  );
}

const useStyles = createStyleHook(({ colors, shadows }) => ({
  container: { flexGrow: 1 },
  art: { flexGrow: 1, minHeight: 180, marginBottom: -radii.sheet },
  panel: {
    paddingHorizontal: sizes.screenPadding,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  introduction: { marginTop: -LOGO_TILE_SIZE / 2, marginBottom: spacing.xxl },
  logoTile: {
    width: LOGO_TILE_SIZE,
    height: LOGO_TILE_SIZE,
    marginBottom: spacing.md,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.card,
    backgroundColor: colors.onHeader,
    boxShadow: shadows.floating,
  },
}));
