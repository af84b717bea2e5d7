import type { ReactElement } from 'react';
import type { ClassDetail } from '../../services/api/generatedApi';
import { LABEL_BY_LEVEL } from '../classes/classLevels';
import { ListCard } from '../common/ListCard';
import { ListRow } from '../common/ListRow';
import { Section } from '../common/Section';

export function PreparationSection({ yogaClass }: { yogaClass: ClassDetail }): ReactElement | null {
  const { level, language, whatToBring } = yogaClass;
  if (!level && !language && !whatToBring) return null;
  return (
    <Section title="Good to know">
      <ListCard>
        {level && (
          <ListRow icon="stats-chart-outline" title="Level" description={LABEL_BY_LEVEL[level]} />
        )}
        {language !== '' && (
          <ListRow icon="language-outline" title="Language" description={language} />
        )}
        {whatToBring !== '' && (
          <ListRow icon="bag-handle-outline" title="What to bring" description={whatToBring} />
        )}
      </ListCard>
    </Section>
  );
}
