import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Teacher } from '../../services/api/generatedApi';
import { AppText } from '../common/AppText';
import { Row } from '../common/Layout';
import { Section } from '../common/Section';
import { StatusTag } from '../common/StatusTag';
import { SocialLinkButtons } from '../profile/SocialLinkButtons';

export function TeacherAbout({ teacher }: { teacher: Teacher }): ReactElement | null {
  const { bio, styles: styleNames, socialLinks } = teacher;
  const hasTagsOrLinks = styleNames.length > 0 || socialLinks.length > 0;
  if (bio === '' && !hasTagsOrLinks) return null;
  return (
    <Section title="About">
      {bio !== '' && (
        <AppText variant="paragraph" color="textSecondary" selectable>
          {bio}
        </AppText>
      )}
      {hasTagsOrLinks && (
        <Row gap="md" justify="space-between" wrap>
          <Row gap="sm" wrap style={styles.tags}>
            {styleNames.map((name) => (
              <StatusTag key={name} label={name} tone="brand" />
            ))}
          </Row>
          <SocialLinkButtons links={socialLinks} />
        </Row>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({ tags: { flexShrink: 1 } });
