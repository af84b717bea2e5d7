import { expect } from '@playwright/test';
import {
  clickButton,
  clickControl,
  getVisibleText,
  openApp,
  test,
} from '../support/browserFixtures';
import { createTestStudent } from '../support/factories';
import { createPaidClass } from '../support/paymentFactories';

for (const methodName of ['Card', 'PayPal']) {
  test(`a student pays by ${methodName} in the browser and returns to a paid booking`, async ({
    page,
    context,
  }) => {
    const { yogaClass } = await createPaidClass();
    await openApp(page, await createTestStudent(), `classes/${yogaClass.id}`);
    await clickButton(page, 'Book');
    await clickControl(page, 'radio', methodName);

    const [checkoutPage] = await Promise.all([
      context.waitForEvent('page'),
      clickButton(page, 'Pay €18.00'),
    ]);
    await clickButton(checkoutPage, 'Pay 18.00 EUR');

    await expect(checkoutPage.locator('a[href^="tadasa://bookings/"]')).toBeVisible();
    await expect(getVisibleText(page, 'Total paid')).toBeVisible();
  });
}
