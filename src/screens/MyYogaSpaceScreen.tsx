import type { ReactElement } from 'react';
import { LabelButton } from '../components/common/LabelButton';
import { OfflineBanner } from '../components/common/OfflineBanner';
import { Screen } from '../components/common/Screen';
import { ScrollContent } from '../components/common/ScrollContent';
import { SegmentedControl } from '../components/common/SegmentedControl';
import { StateView } from '../components/common/StateView';
import { TabHeader } from '../components/common/TabHeader';
import { StudentHub } from '../components/hub/StudentHub';
import { TeacherHub } from '../components/hub/TeacherHub';
import { useCurrentUser } from '../contexts/CurrentUserContext';
import type { TabScreenProps } from '../navigation/routeTypes';

const ROLE_OPTIONS = [
  { value: 'student', label: 'Student' },
  { value: 'teacher', label: 'Teacher' },
] as const;

export function MyYogaSpaceScreen({ route, navigation }: TabScreenProps<'MySpace'>): ReactElement {
  const { isTeacher } = useCurrentUser();
  const {
    role = isTeacher ? 'teacher' : 'student',
    period = 'upcoming',
    classTab = 'published',
  } = route.params ?? {};

  return (
    <Screen>
      <TabHeader title="My Yoga Space">
        <SegmentedControl
          variant="header"
          options={ROLE_OPTIONS}
          value={role}
          onChange={(value) => navigation.setParams({ role: value })}
        />
      </TabHeader>
      <OfflineBanner detail="Showing what was last saved." />
      {role === 'student' && (
        <StudentHub
          period={period}
          onPeriodChange={(value) => navigation.setParams({ period: value })}
        />
      )}
      {role === 'teacher' && isTeacher && (
        <TeacherHub
          tab={classTab}
          onTabChange={(value) => navigation.setParams({ classTab: value })}
        />
      )}
      {role === 'teacher' && !isTeacher && (
        <ScrollContent>
          <StateView
            illustration="forest"
            title="Share your practice"
            message="Turn on “I teach” in your profile to create classes and take bookings."
          >
            <LabelButton
              label="Edit profile"
              icon="create-outline"
              onPress={() => navigation.navigate('EditProfile')}
            />
          </StateView>
        </ScrollContent>
      )}
    </Screen>
  );
}
