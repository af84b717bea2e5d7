import type { ReactElement } from 'react';
import { useMainNavigation } from '../../navigation/useMainNavigation';
import { useGetPayoutsQuery } from '../../services/api/generatedApi';
import { APPEARANCE_BY_METHOD } from '../bookings/paymentMethods';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { IconTile } from '../common/IconTile';
import { LabelButton } from '../common/LabelButton';
import { Column, Row } from '../common/Layout';
import { StatusTag } from '../common/StatusTag';
import { Touchable } from '../common/Touchable';

export function PayoutStatusCard(): ReactElement | null {
  const navigation = useMainNavigation();
  const readyMethods = useGetPayoutsQuery().data?.readyMethods;
  const openPayouts = (): void => navigation.navigate('Payouts');

  if (!readyMethods) return null;
  if (readyMethods.length === 0) {
    return (
      <Card gap="lg">
        <Row gap="md" align="flex-start">
          <IconTile icon="wallet-outline" tone="warning" />
          <Column flex={1}>
            <AppText variant="bodyStrong">Payouts aren’t set up</AppText>
            <AppText variant="footnote" color="textSecondary">
              Add card, PayPal or cash to publish paid classes. Free classes need no setup.
            </AppText>
          </Column>
        </Row>
        <LabelButton label="Set up payouts" variant="tint" size="compact" onPress={openPayouts} />
      </Card>
    );
  }
  return (
    <Touchable onPress={openPayouts}>
      <Card>
        <Row gap="md">
          <IconTile icon="wallet-outline" />
          <Column flex={1} gap="xs">
            <AppText variant="bodyStrong">Payouts are ready</AppText>
            <Row gap="xs" wrap>
              {readyMethods.map((method) => (
                <StatusTag
                  key={method}
                  label={APPEARANCE_BY_METHOD[method].title}
                  tone="success"
                  icon="checkmark"
                />
              ))}
            </Row>
          </Column>
          <Icon name="chevron-forward" />
        </Row>
      </Card>
    </Touchable>
  );
}
