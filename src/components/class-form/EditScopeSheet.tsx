import type { ReactElement } from 'react';
import type { ClassDetail } from '../../services/api/generatedApi';
import { formatInstant } from '../../utils/dateFormat';
import { BottomSheet, type SheetProps } from '../common/BottomSheet';
import { Divider } from '../common/Divider';
import { Column } from '../common/Layout';
import { ListRow } from '../common/ListRow';
import type { SubmitAction } from './useClassSubmission';

interface EditScopeSheetProps extends SheetProps {
  yogaClass: ClassDetail;
  onSelect: (action: SubmitAction) => void;
}

export function EditScopeSheet({
  yogaClass,
  onSelect,
  isVisible,
  onClose,
}: EditScopeSheetProps): ReactElement {
  function selectAction(action: SubmitAction): void {
    onClose();
    onSelect(action);
  }

  return (
    <BottomSheet title="Which classes?" isVisible={isVisible} onClose={onClose}>
      <Column>
        <ListRow
          icon="calendar-clear-outline"
          title="This class"
          description={`Only ${formatInstant(yogaClass.startsAt, 'longDate', yogaClass.timeZone)}`}
          onPress={() => selectAction('save')}
        />
        <Divider />
        <ListRow
          icon="repeat"
          title="This and following"
          description="Later classes get the same changes. A new date moves them all by as many days."
          onPress={() => selectAction('saveFollowing')}
        />
      </Column>
    </BottomSheet>
  );
}
