import type { ReactElement } from 'react';
import { AppText } from '../components/common/AppText';
import { Card } from '../components/common/Card';
import { CoverArt } from '../components/common/CoverArt';
import { CoverCard } from '../components/common/CoverCard';
import { Disc } from '../components/common/Disc';
import { Icon } from '../components/common/Icon';
import { LabelButton } from '../components/common/LabelButton';
import { Column, Row } from '../components/common/Layout';
import { ListCard } from '../components/common/ListCard';
import { ListRow } from '../components/common/ListRow';
import { Screen } from '../components/common/Screen';
import { ScrollContent } from '../components/common/ScrollContent';
import { TabHeader } from '../components/common/TabHeader';
import { Touchable } from '../components/common/Touchable';
import { UserAvatar } from '../components/common/UserAvatar';
import { NotificationsLinkRow } from '../components/notifications/NotificationsLinkRow';
import { HomeCityLabel } from '../components/profile/HomeCityLabel';
import { SocialLinkButtons } from '../components/profile/SocialLinkButtons';
import { useCurrentUser } from '../contexts/CurrentUserContext';
import type { TabScreenProps } from '../navigation/routeTypes';

function TeachingInvitation({ onPress }: { onPress: () => void }): ReactElement {
  return (
    <Touchable onPress={onPress}>
      <CoverCard cover={<CoverArt name="forest" />}>
        <Row gap="md">
          <Column flex={1}>
            <AppText variant="bodyStrong">Share your practice</AppText>
            <AppText variant="footnote" color="textSecondary">
              Turn on “I teach” to create classes.
            </AppText>
          </Column>
          <Icon name="chevron-forward" />
        </Row>
      </CoverCard>
    </Touchable>
  );
}

export function ProfileScreen({ navigation }: TabScreenProps<'Profile'>): ReactElement {
  const user = useCurrentUser();
  const openEditProfile = (): void => navigation.navigate('EditProfile');

  return (
    <Screen>
      <TabHeader title="Profile">
        <Row gap="lg">
          <Disc size={80} color="headerButton">
            <UserAvatar user={user} size={72} />
          </Disc>
          <Column flex={1} gap="xxs">
            <AppText variant="title" color="onHeader" numberOfLines={3}>
              {user.displayName}
            </AppText>
            <HomeCityLabel homeCity={user.homeCity} />
          </Column>
        </Row>
      </TabHeader>
      <ScrollContent gap="md">
        <Card>
          <Column gap="xs">
            <AppText role="heading" variant="heading">
              About
            </AppText>
            <AppText variant="paragraph" color="textSecondary">
              {user.bio || 'Add a few words about you and your practice.'}
            </AppText>
          </Column>
          <Row gap="md" justify="space-between" wrap>
            <SocialLinkButtons links={user.socialLinks} />
            <LabelButton
              label="Edit profile"
              icon="create-outline"
              variant="tint"
              size="compact"
              onPress={openEditProfile}
            />
          </Row>
        </Card>
        <ListCard>
          <NotificationsLinkRow />
          {user.isTeacher && (
            <ListRow
              icon="star-outline"
              title="Reviews"
              onPress={() => navigation.navigate('Reviews', { teacherId: user.id })}
            />
          )}
          {user.isTeacher && (
            <ListRow
              icon="wallet-outline"
              title="Payout methods"
              onPress={() => navigation.navigate('Payouts')}
            />
          )}
          <ListRow
            icon="settings-outline"
            title="Settings"
            onPress={() => navigation.navigate('Settings')}
          />
        </ListCard>
        {!user.isTeacher && <TeachingInvitation onPress={openEditProfile} />}
      </ScrollContent>
    </Screen>
  );
}
