import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useRemainingSeconds } from '../../hooks/useRemainingSeconds';
import type { WaitlistStatus } from '../../services/api/generatedApi';
import { formatCountdown } from '../../utils/countdown';
import { formatNumber } from '../../utils/textFormat';
import { StatusTag } from '../common/StatusTag';

function OfferCountdown({ expiresAt }: { expiresAt: string }): ReactElement {
  const countdown = formatCountdown(useRemainingSeconds(expiresAt));
  return (
    <View accessible role="timer">
      <StatusTag label={`${countdown} left to book`} tone="accent" icon="timer-outline" />
    </View>
  );
}

/** The position in line, or the countdown of an offer. */
export function WaitlistTag({
  status: { position, offerExpiresAt },
}: {
  status: WaitlistStatus;
}): ReactElement {
  if (offerExpiresAt) return <OfferCountdown expiresAt={offerExpiresAt} />;
  return (
    <StatusTag label={`#${formatNumber(position)} in line`} tone="info" icon="hourglass-outline" />
  );
}
