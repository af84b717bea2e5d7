import type { ReactElement } from 'react';
import { usePolicyLinks } from '../../hooks/usePolicyLinks';
import { AppText } from '../common/AppText';
import { Column, Row } from '../common/Layout';
import { TextLink } from '../common/TextLink';

export function SignInTerms(): ReactElement {
  const { openCommunityRules, openPrivacyPage } = usePolicyLinks();
  return (
    <Column gap="sm">
      <AppText variant="footnote" color="textSecondary" align="center">
        New here? The same code creates your account. By continuing you agree to our rules.
      </AppText>
      <Row gap="xxl" justify="center" wrap>
        <TextLink label="Community rules" onPress={openCommunityRules} />
        <TextLink label="Privacy" onPress={openPrivacyPage} />
      </Row>
    </Column>
  );
}
