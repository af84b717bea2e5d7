import type { ReactElement } from 'react';
import type { ClassDetail } from '../../services/api/generatedApi';
import { getFirstName } from '../../utils/textFormat';
import { APPEARANCE_BY_METHOD } from '../bookings/paymentMethods';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { IconTile } from '../common/IconTile';
import { Row } from '../common/Layout';
import { Section } from '../common/Section';

export function PaymentMethodsSection({ yogaClass }: { yogaClass: ClassDetail }): ReactElement {
  const methods = yogaClass.availablePaymentMethods;
  const teacherName = getFirstName(yogaClass.teacher.displayName);
  return (
    <Section title="Payment methods">
      <Card>
        {methods.length > 0 && (
          <Row gap="lg" wrap>
            {methods.map((method) => (
              <Row key={method} gap="sm">
                <IconTile icon={APPEARANCE_BY_METHOD[method].icon} />
                <AppText variant="label">{APPEARANCE_BY_METHOD[method].title}</AppText>
              </Row>
            ))}
          </Row>
        )}
        <AppText variant="footnote" color="textSecondary">
          {methods.length > 0
            ? `You pay ${teacherName} directly, with no hidden fees.`
            : `${teacherName} can’t take payments for this class right now.`}
        </AppText>
      </Card>
    </Section>
  );
}
