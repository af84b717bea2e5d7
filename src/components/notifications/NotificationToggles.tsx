import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import {
  api,
  useGetNotificationSettingsQuery,
  useUpdateNotificationSettingsMutation,
  type NotificationSettings,
} from '../../services/api/generatedApi';
import { useAppDispatch } from '../../store/hooks';
import { useTheme } from '../../theme/theme';
import { Card } from '../common/Card';
import { InlineError } from '../common/InlineError';
import { ListCard } from '../common/ListCard';
import { ListRow, type ListRowContent } from '../common/ListRow';
import { SwitchRow } from '../common/SwitchRow';
import { showErrorToast } from '../common/Toast';

type Category = keyof NotificationSettings;

const TOGGLES: (ListRowContent & { category: Category })[] = [
  {
    category: 'bookings',
    icon: 'ticket-outline',
    title: 'Bookings and classes',
    description: 'New, changed or cancelled',
  },
  {
    category: 'payments',
    icon: 'card-outline',
    title: 'Payments',
    description: 'Received or failed',
  },
  {
    category: 'messages',
    icon: 'chatbubble-outline',
    title: 'Messages',
    description: 'From teachers and students',
  },
  {
    category: 'reminders',
    icon: 'time-outline',
    title: 'Reminders',
    description: '24 hours and 1 hour before',
  },
  {
    category: 'newClasses',
    icon: 'heart-outline',
    title: 'New classes',
    description: 'From teachers you follow',
  },
];

export function NotificationToggles(): ReactElement {
  const { colors } = useTheme();
  const dispatch = useAppDispatch();
  const { data: settings, error, isFetching, refetch } = useGetNotificationSettingsQuery();
  const [updateSettings] = useUpdateNotificationSettingsMutation();

  async function saveToggle(category: Category, isEnabled: boolean): Promise<void> {
    const optimisticUpdate = dispatch(
      api.util.updateQueryData('getNotificationSettings', undefined, (cachedSettings) => {
        cachedSettings[category] = isEnabled;
      }),
    );
    const result = await updateSettings({ body: { [category]: isEnabled } });
    if (!result.error) return;
    optimisticUpdate.undo();
    showErrorToast('We couldn’t save this setting', result.error);
  }

  if (!settings && error && !isFetching) {
    return (
      <Card>
        <InlineError error={error} onRetry={refetch} />
      </Card>
    );
  }
  return (
    <ListCard>
      {TOGGLES.map(({ category, ...content }) =>
        settings ? (
          <SwitchRow
            key={category}
            {...content}
            value={settings[category]}
            onChange={(isEnabled) => saveToggle(category, isEnabled)}
          />
        ) : (
          <ListRow
            key={category}
            {...content}
            trailing={<ActivityIndicator color={colors.brand} />}
          />
        ),
      )}
    </ListCard>
  );
}
