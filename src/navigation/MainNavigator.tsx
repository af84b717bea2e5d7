import { NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect, type ReactElement } from 'react';
import { useCurrentUser } from '../contexts/CurrentUserContext';
import { AnnouncementScreen } from '../screens/AnnouncementScreen';
import { BlockedUsersScreen } from '../screens/BlockedUsersScreen';
import { BookingScreen } from '../screens/BookingScreen';
import { ClassDetailScreen } from '../screens/ClassDetailScreen';
import { ConversationScreen } from '../screens/ConversationScreen';
import { CreateClassScreen } from '../screens/CreateClassScreen';
import { DuplicateClassScreen } from '../screens/DuplicateClassScreen';
import { EarningsScreen } from '../screens/EarningsScreen';
import { EditClassScreen } from '../screens/EditClassScreen';
import { EditProfileScreen } from '../screens/EditProfileScreen';
import { EnrollmentsScreen } from '../screens/EnrollmentsScreen';
import { ExtendSeriesScreen } from '../screens/ExtendSeriesScreen';
import { NotificationsScreen } from '../screens/NotificationsScreen';
import { PayoutsScreen } from '../screens/PayoutsScreen';
import { ProfileSetupScreen } from '../screens/ProfileSetupScreen';
import { ReportScreen } from '../screens/ReportScreen';
import { ReviewsScreen } from '../screens/ReviewsScreen';
import { SettingsScreen } from '../screens/SettingsScreen';
import { TeacherProfileScreen } from '../screens/TeacherProfileScreen';
import { WaitlistScreen } from '../screens/WaitlistScreen';
import { WriteReviewScreen } from '../screens/WriteReviewScreen';
import { getLinkAction, type PendingLink } from './deepLinks';
import type { MainParamList } from './routeTypes';
import { TabNavigator } from './TabNavigator';
import { useNavigationTheme } from './useNavigationTheme';

const Stack = createNativeStackNavigator<MainParamList>();

export function MainNavigator({ pendingLink }: { pendingLink: PendingLink }): ReactElement {
  const { isProfileComplete } = useCurrentUser();
  const navigationRef = useNavigationContainerRef<MainParamList>();
  const { url, clearUrl } = pendingLink;

  useEffect(() => {
    if (url === null || !isProfileComplete) return;
    const action = getLinkAction(url);
    if (action) navigationRef.dispatch(action);
    clearUrl();
  }, [url, clearUrl, isProfileComplete, navigationRef]);

  return (
    <NavigationContainer ref={navigationRef} theme={useNavigationTheme()}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {isProfileComplete ? (
          <>
            <Stack.Screen name="Tabs" component={TabNavigator} />
            <Stack.Screen name="ClassDetail" component={ClassDetailScreen} />
            <Stack.Screen name="TeacherProfile" component={TeacherProfileScreen} />
            <Stack.Screen name="Booking" component={BookingScreen} />
            <Stack.Screen name="CreateClass" component={CreateClassScreen} />
            <Stack.Screen name="EditClass" component={EditClassScreen} />
            <Stack.Screen name="DuplicateClass" component={DuplicateClassScreen} />
            <Stack.Screen name="ExtendSeries" component={ExtendSeriesScreen} />
            <Stack.Screen name="Enrollments" component={EnrollmentsScreen} />
            <Stack.Screen name="Waitlist" component={WaitlistScreen} />
            <Stack.Screen name="Reviews" component={ReviewsScreen} />
            <Stack.Screen name="WriteReview" component={WriteReviewScreen} />
            <Stack.Screen name="Announcement" component={AnnouncementScreen} />
            <Stack.Screen name="Earnings" component={EarningsScreen} />
            <Stack.Screen name="Conversation" component={ConversationScreen} />
            <Stack.Screen name="Notifications" component={NotificationsScreen} />
            <Stack.Screen name="Payouts" component={PayoutsScreen} />
            <Stack.Screen name="EditProfile" component={EditProfileScreen} />
            <Stack.Screen name="Settings" component={SettingsScreen} />
            <Stack.Screen name="BlockedUsers" component={BlockedUsersScreen} />
            <Stack.Screen name="Report" component={ReportScreen} />
          </>
        ) : (
          <Stack.Screen name="ProfileSetup" component={ProfileSetupScreen} />
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
