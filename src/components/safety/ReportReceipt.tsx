import { useState, type ReactElement } from 'react';
import { useMainNavigation } from '../../navigation/useMainNavigation';
import type { UserSummary } from '../../services/api/generatedApi';
import { getFirstName } from '../../utils/textFormat';
import { LabelButton } from '../common/LabelButton';
import { ScrollContent } from '../common/ScrollContent';
import { StateView } from '../common/StateView';
import { StickyFooter } from '../common/StickyFooter';
import { BlockSheet } from './BlockSheet';
import { useIsBlocked } from './useIsBlocked';

export function ReportReceipt({ author }: { author: UserSummary }): ReactElement {
  const navigation = useMainNavigation();
  const isBlocked = useIsBlocked(author.id);
  const [isConfirmingBlock, setIsConfirmingBlock] = useState(false);
  return (
    <>
      <ScrollContent>
        <StateView
          illustration={{ icon: 'shield-checkmark-outline', tone: 'success' }}
          title="Thanks for telling us"
          message="We’ll check it against the community rules. If anyone is in danger, call your local emergency number."
        />
      </ScrollContent>
      <StickyFooter>
        <LabelButton label="Done" onPress={() => navigation.goBack()} />
        {!isBlocked && (
          <LabelButton
            label={`Block ${getFirstName(author.displayName)}`}
            variant="text"
            onPress={() => setIsConfirmingBlock(true)}
          />
        )}
      </StickyFooter>
      <BlockSheet
        user={author}
        isVisible={isConfirmingBlock}
        onClose={() => setIsConfirmingBlock(false)}
      />
    </>
  );
}
