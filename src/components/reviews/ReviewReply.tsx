import type { ReactElement } from 'react';
import { radii, spacing } from '../../theme/metrics';
import { createStyleHook } from '../../theme/theme';
import { AppText } from '../common/AppText';
import { Column } from '../common/Layout';

export function ReviewReply({ reply }: { reply: string | null }): ReactElement | null {
  const styles = useStyles();
  if (reply === null) return null;
  return (
    <Column gap="xxs" style={styles.reply}>
      <AppText variant="footnoteStrong" color="brandForeground">
        Teacher’s reply
      </AppText>
      <AppText variant="paragraph" color="textSecondary" selectable>
        {reply}
      </AppText>
    </Column>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  reply: { padding: spacing.md, borderRadius: radii.control, backgroundColor: colors.background },
}));
