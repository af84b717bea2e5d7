import type { ReactElement } from 'react';
import type { ClassLevel } from '../../services/api/generatedApi';
import { ChoiceChip } from '../common/ChoiceChip';
import { Row } from '../common/Layout';
import { LABEL_BY_LEVEL } from './classLevels';

interface LevelChipsProps {
  levels: readonly ClassLevel[];
  value: ClassLevel | null;
  onChange: (level: ClassLevel | null) => void;
}

/** Pressing the selected level clears it. */
export function LevelChips({ levels, value, onChange }: LevelChipsProps): ReactElement {
  return (
    <Row gap="sm" wrap>
      {levels.map((level) => (
        <ChoiceChip
          key={level}
          label={LABEL_BY_LEVEL[level]}
          icon={level === value ? 'checkmark' : undefined}
          isSelected={level === value}
          onPress={() => onChange(level === value ? null : level)}
        />
      ))}
    </Row>
  );
}
