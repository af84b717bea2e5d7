import type { ReactElement } from 'react';
import { usePolicyLinks } from '../../hooks/usePolicyLinks';
import { useMainNavigation } from '../../navigation/useMainNavigation';
import { ListCard } from '../common/ListCard';
import { ListRow } from '../common/ListRow';
import { Section } from '../common/Section';

export function SafetySettings(): ReactElement {
  const navigation = useMainNavigation();
  const { openCommunityRules, openPrivacyPage } = usePolicyLinks();
  return (
    <Section title="Privacy and safety">
      <ListCard>
        <ListRow
          icon="ban-outline"
          title="Blocked people"
          description="See and unblock"
          onPress={() => navigation.navigate('BlockedUsers')}
        />
        <ListRow
          icon="people-outline"
          title="Community rules"
          description="How we treat each other"
          onPress={openCommunityRules}
        />
        <ListRow
          icon="lock-closed-outline"
          title="Your data"
          description="What we keep, and why"
          onPress={openPrivacyPage}
        />
      </ListCard>
    </Section>
  );
}
