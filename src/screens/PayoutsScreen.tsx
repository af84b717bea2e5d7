import type { ReactElement } from 'react';
import { AppText } from '../components/common/AppText';
import { Screen } from '../components/common/Screen';
import { ScrollContent } from '../components/common/ScrollContent';
import { Section } from '../components/common/Section';
import { StackHeader } from '../components/common/StackHeader';
import { PayoutMethods } from '../components/payouts/PayoutMethods';

export function PayoutsScreen(): ReactElement {
  return (
    <Screen>
      <StackHeader title="Payouts" />
      <ScrollContent>
        <Section title="How students pay you">
          <AppText variant="paragraph" color="textSecondary">
            Students pay you directly, and Tadasa takes no commission. Free classes need no setup.
          </AppText>
          <PayoutMethods />
        </Section>
      </ScrollContent>
    </Screen>
  );
}
