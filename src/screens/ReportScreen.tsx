import { useState, type ReactElement } from 'react';
import { OfflineBanner } from '../components/common/OfflineBanner';
import { Screen } from '../components/common/Screen';
import { StackHeader } from '../components/common/StackHeader';
import { ReportForm } from '../components/safety/ReportForm';
import { ReportReceipt } from '../components/safety/ReportReceipt';
import type { MainScreenProps } from '../navigation/routeTypes';
import type { ReportSubjectType } from '../services/api/generatedApi';

const TITLE_BY_SUBJECT_TYPE: Record<ReportSubjectType, string> = {
  user: 'Report person',
  class: 'Report class',
  message: 'Report message',
  review: 'Report review',
  review_reply: 'Report reply',
};

export function ReportScreen({
  route: { params: subject },
}: MainScreenProps<'Report'>): ReactElement {
  const [isSent, setIsSent] = useState(false);
  return (
    <Screen>
      <StackHeader title={TITLE_BY_SUBJECT_TYPE[subject.subjectType]} exit="close" />
      {isSent ? (
        <ReportReceipt author={subject.author} />
      ) : (
        <>
          <OfflineBanner detail="Connect to send your report." />
          <ReportForm subject={subject} onSent={() => setIsSent(true)} />
        </>
      )}
    </Screen>
  );
}
