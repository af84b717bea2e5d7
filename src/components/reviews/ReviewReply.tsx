import type { ReactElement, ReactNode } from 'react';
import { radii, spacing } from '../../theme/metrics';
import { createStyleHook } from '../../theme/theme';
import { AppText } from '../common/AppText';
import { Column, Row } from '../common/Layout';

interface ReviewReplyProps {
  reply: string | null;
  /** An IconButton beside the reply. */
  children?: ReactNode;
}

export function ReviewReply({ reply, children }: ReviewReplyProps): ReactElement | null {
  const styles = useStyles();
  if (reply === null) return null;
  return (
    <Row align="flex-start" style={styles.reply}>
      <Column gap="xxs" flex={1} style={styles.text}>
        <AppText variant="footnoteStrong" color="brandForeground">
          Teacher’s reply
        </AppText>
        <AppText variant="paragraph" color="textSecondary" selectable>
          {reply}
        </AppText>
      </Column>
      {children}
    </Row>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  text: { padding: spacing.md },
  reply: { borderRadius: radii.control, backgroundColor: colors.background },
}));
