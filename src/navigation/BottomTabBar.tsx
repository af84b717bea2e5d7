import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../components/common/AppText';
import { CountBadge } from '../components/common/CountBadge';
import { Row } from '../components/common/Layout';
import { Touchable } from '../components/common/Touchable';
import { radii, spacing } from '../theme/metrics';
import { createStyleHook } from '../theme/theme';

/** Reads each tab's `title`, `tabBarIcon` and `tabBarBadge` options. */
export function BottomTabBar({
  state,
  descriptors,
  navigation,
  insets,
}: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  return (
    <Row
      role="tablist"
      style={[styles.bar, { paddingBottom: Math.max(insets.bottom, spacing.sm) }]}
    >
      {state.routes.map((route, index) => {
        const {
          title = route.name,
          tabBarIcon,
          tabBarBadge = 0,
        } = descriptors[route.key]?.options ?? {};
        const isSelected = index === state.index;
        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-label={tabBarBadge ? `${title}, ${tabBarBadge} unread` : title}
            aria-selected={isSelected}
            accessibilityShowsLargeContentViewer
            accessibilityLargeContentTitle={title}
            onPress={() => navigation.navigate(route.name, route.params)}
            style={styles.tab}
          >
            <View style={[styles.indicator, isSelected && styles.selectedIndicator]}>
              {tabBarIcon?.({ focused: isSelected, color: '', size: 22 })}
              <CountBadge count={Number(tabBarBadge)} style={styles.badge} />
            </View>
            <AppText
              variant={isSelected ? 'badge' : 'micro'}
              color={isSelected ? 'brandForeground' : 'textSecondary'}
              allowFontScaling={false}
            >
              {title}
            </AppText>
          </Touchable>
        );
      })}
    </Row>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  bar: {
    paddingHorizontal: 6,
    borderTopWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  tab: { flex: 1, alignItems: 'center', gap: spacing.xxs, paddingTop: 6 },
  indicator: {
    width: 56,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.surface,
  },
  selectedIndicator: { backgroundColor: colors.brandTint },
  badge: { position: 'absolute', top: -3, right: -3 },
}));
