import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { WaitingStudent } from '../../services/api/generatedApi';
import { sizes } from '../../theme/metrics';
import { AppText } from '../common/AppText';
import { Column, Row } from '../common/Layout';
import { UserAvatar } from '../common/UserAvatar';
import { WaitlistTag } from './WaitlistTag';

export function WaitingStudentRow({ entry }: { entry: WaitingStudent }): ReactElement {
  return (
    <Row gap="md" style={styles.row}>
      <UserAvatar user={entry.student} />
      <Column flex={1} gap="xs" align="flex-start">
        <AppText variant="bodyStrong">{entry.student.displayName}</AppText>
        <WaitlistTag status={entry} />
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: sizes.controlPadding } });
