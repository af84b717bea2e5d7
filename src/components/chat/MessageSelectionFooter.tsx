import type { ReactElement } from 'react';
import { AppText } from '../common/AppText';
import { LabelButton } from '../common/LabelButton';
import { Column, Row } from '../common/Layout';
import { StickyFooter } from '../common/StickyFooter';

export function MessageSelectionFooter({ onCancel }: { onCancel: () => void }): ReactElement {
  return (
    <StickyFooter>
      <Row gap="md">
        <Column flex={1}>
          <AppText variant="bodyStrong">Report a message</AppText>
          <AppText variant="footnote" color="textSecondary">
            Tap the flag beside it.
          </AppText>
        </Column>
        <LabelButton label="Cancel" variant="outline" size="compact" onPress={onCancel} />
      </Row>
    </StickyFooter>
  );
}
