import { html, type SafeHtml } from '@remix-run/html-template';
import { formatMoney } from '../../src/money/currencies.js';
import { convertFromStripeAmount } from '../../src/money/stripe-amounts.js';
import { renderPage } from '../../src/pages/render-page.js';
import type { FakeOrder } from './fake-paypal.js';
import type { FakeSession } from './stripe-objects.js';

export const TEST_CARD_NUMBER = '4242 4242 4242 4242';

function renderTestPage(title: string, content: SafeHtml) {
  return renderPage({
    title,
    body: html`
      <h1>${title}</h1>
      ${content}
      <p class="notice warning">Test mode. No real money moves.</p>
    `,
  });
}

function renderPaymentForm(price: string, returnUrl: string, fields: SafeHtml) {
  return html`
    <form method="post">
      ${fields}
      <button class="button">Pay ${price}</button>
      <a class="button tint" href="${returnUrl}">Back without paying</a>
    </form>
  `;
}

export function renderCardPage(session: FakeSession, errorMessage?: string) {
  const price = formatMoney(convertFromStripeAmount(session.amount, session.currency));
  const fields = html`
    <p>${session.description}</p>
    <label>
      Card number
      <input name="cardNumber" inputmode="numeric" autocomplete="off" value="${TEST_CARD_NUMBER}" />
    </label>
    ${
      errorMessage
        ? html`<p class="notice danger" role="alert">${errorMessage}</p>`
        : html`<p>This test card succeeds. Any other number is declined.</p>`
    }
  `;
  return renderTestPage('Pay by card', renderPaymentForm(price, session.returnUrl, fields));
}

export function renderPaypalPage(order: FakeOrder) {
  const fields = html`
    <p>${order.description}</p>
    <label>
      Test outcome
      <select name="outcome">
        <option value="COMPLETED">Payment succeeds</option>
        <option value="INSTRUMENT_DECLINED">Declined, can be retried</option>
        <option value="PENDING">Held for review</option>
        <option value="DECLINED">Denied</option>
      </select>
    </label>
  `;
  const form = renderPaymentForm(formatMoney(order), order.returnUrl, fields);
  return renderTestPage('Pay with PayPal', form);
}

export function renderOnboardingPage(returnUrl: string) {
  return renderTestPage(
    'Set up card payments',
    html`
      <p>Stripe asks for your identity and bank account here. A test account needs neither.</p>
      <form method="post">
        <button class="button">Finish setup</button>
        <a class="button tint" href="${returnUrl}">Continue later</a>
      </form>
    `,
  );
}

export function renderClosedPage() {
  return renderTestPage('This page has expired', html`<p>Return to the app to continue.</p>`);
}
