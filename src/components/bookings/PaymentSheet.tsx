import { useState, type ReactElement } from 'react';
import type { ClassDetail, PaymentMethod } from '../../services/api/generatedApi';
import { formatMinorAmount } from '../../utils/money';
import { getFirstName } from '../../utils/textFormat';
import { ClassSummaryRow } from '../classes/ClassSummaryRow';
import { AppText } from '../common/AppText';
import { BottomSheet, type SheetProps } from '../common/BottomSheet';
import { LabelButton } from '../common/LabelButton';
import { Column, Row } from '../common/Layout';
import { CancellationTerms } from './CancellationTerms';
import { PaymentOption } from './PaymentOption';

interface PaymentSheetProps extends SheetProps {
  yogaClass: ClassDetail;
  isLoading: boolean;
  onConfirm: (paymentMethod: PaymentMethod) => void;
}

export function PaymentSheet({
  yogaClass,
  isLoading,
  onConfirm,
  ...sheetProps
}: PaymentSheetProps): ReactElement | null {
  const {
    availablePaymentMethods,
    defaultPaymentMethod,
    isPastCancellationDeadline,
    cancellationDeadline,
  } = yogaClass;
  const [pressedMethod, setPressedMethod] = useState<PaymentMethod>();
  const selectedMethod =
    availablePaymentMethods.find((method) => method === pressedMethod) ?? defaultPaymentMethod;
  if (selectedMethod === null) return null;

  const total = formatMinorAmount(yogaClass.priceMinor, yogaClass.currency);
  const isCash = selectedMethod === 'cash';
  const footer = (
    <>
      <LabelButton
        label={isCash ? 'Confirm booking' : `Pay ${total}`}
        icon={isCash ? undefined : 'lock-closed'}
        isLoading={isLoading}
        onPress={() => onConfirm(selectedMethod)}
      />
      <CancellationTerms
        yogaClass={yogaClass}
        paymentMethod={selectedMethod}
        deadline={isPastCancellationDeadline ? null : cancellationDeadline}
      />
    </>
  );

  return (
    <BottomSheet {...sheetProps} title="How would you like to pay?" footer={footer}>
      <ClassSummaryRow yogaClass={yogaClass} />
      <Column role="radiogroup" gap="sm">
        {availablePaymentMethods.map((method) => (
          <PaymentOption
            key={method}
            method={method}
            isSelected={method === selectedMethod}
            onPress={() => setPressedMethod(method)}
          />
        ))}
      </Column>
      <Row justify="space-between" wrap>
        <Column style={{ flexShrink: 1 }}>
          <AppText variant="bodyStrong">Total</AppText>
          <AppText variant="footnote" color="textSecondary">
            Paid directly to {getFirstName(yogaClass.teacher.displayName)}. No hidden fees.
          </AppText>
        </Column>
        <AppText variant="amount">{total}</AppText>
      </Row>
    </BottomSheet>
  );
}
