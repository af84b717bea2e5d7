import { useEffect, useState, type ReactElement } from 'react';
import { useOpenUrl } from '../../hooks/useOpenUrl';
import { getErrorMessage } from '../../services/api/errorMessages';
import {
  useCreateStripeOnboardingLinkMutation,
  useRefreshPayoutsMutation,
  type Payouts,
} from '../../services/api/generatedApi';
import { useAppSelector } from '../../store/hooks';
import { getDeviceCountry } from '../../utils/timeZones';
import { APPEARANCE_BY_METHOD } from '../bookings/paymentMethods';
import { AppText } from '../common/AppText';
import { BottomSheet } from '../common/BottomSheet';
import { ErrorText } from '../common/ErrorText';
import { LabelButton } from '../common/LabelButton';
import { ListRow } from '../common/ListRow';
import { StatusTag } from '../common/StatusTag';
import { SearchSelectField } from '../form/SearchSelectField';

function OnboardingForm({
  payouts,
  onOpened,
}: {
  payouts: Payouts;
  onOpened: () => void;
}): ReactElement {
  const openUrl = useOpenUrl();
  const [createLink, { isLoading, error }] = useCreateStripeOnboardingLinkMutation();
  const options = payouts.stripeCountries.map(({ code, name }) => ({ value: code, label: name }));
  const defaultCountry = payouts.stripeCountry ?? getDeviceCountry();
  const [country, setCountry] = useState(
    options.find(({ value }) => value === defaultCountry)?.value ?? '',
  );

  async function openOnboarding(): Promise<void> {
    const { data } = await createLink({ body: { country } });
    if (!data) return;
    openUrl(data.url);
    onOpened();
  }

  return (
    <>
      <AppText variant="paragraph" color="textSecondary">
        Stripe checks your details in your browser, then pays card bookings into your own account.
      </AppText>
      <SearchSelectField
        label="Country"
        hint="Where your bank account is. Stripe serves the countries listed."
        options={options}
        value={country}
        onChange={setCountry}
      />
      <ErrorText message={error && getErrorMessage(error)} />
      <LabelButton
        label="Continue to Stripe"
        icon="open-outline"
        isDisabled={country === ''}
        isLoading={isLoading}
        onPress={openOnboarding}
      />
    </>
  );
}

export function StripeRow({ payouts }: { payouts: Payouts }): ReactElement {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const [refreshPayouts] = useRefreshPayoutsMutation();
  const isInForeground = useAppSelector((state) => state.api.config.focused);
  const isIncomplete = payouts.stripeStatus === 'incomplete';

  // The teacher can come back from Stripe before its webhook arrives.
  useEffect(() => {
    if (isIncomplete && isInForeground) void refreshPayouts();
  }, [isIncomplete, isInForeground, refreshPayouts]);

  const actionLabel = isIncomplete ? 'Continue' : 'Set up';
  const trailing =
    payouts.stripeStatus === 'ready' ? (
      <StatusTag label="ready" tone="success" icon="checkmark" />
    ) : (
      <LabelButton
        label={actionLabel}
        accessibilityLabel={`${actionLabel} card payments`}
        variant="tint"
        size="compact"
        onPress={() => setIsSheetVisible(true)}
      />
    );
  return (
    <>
      <ListRow
        {...APPEARANCE_BY_METHOD.card}
        description={isIncomplete ? 'Stripe setup isn’t finished' : 'Through Stripe'}
        trailing={trailing}
      />
      <BottomSheet
        title="Get paid by card"
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      >
        <OnboardingForm payouts={payouts} onOpened={() => setIsSheetVisible(false)} />
      </BottomSheet>
    </>
  );
}
