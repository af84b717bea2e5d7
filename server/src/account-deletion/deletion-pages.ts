import { html, type SafeHtml } from '@remix-run/html-template';
import { renderPage } from '../pages/render-page.js';

const TITLE = 'Delete your account';

function renderError(message: string | undefined): SafeHtml {
  return message ? html`<p class="notice danger" role="alert">${message}</p>` : html``;
}

export function renderEmailForm(email: string, errorMessage?: string): string {
  return renderPage({
    title: TITLE,
    body: html`
      <h1>${TITLE}</h1>
      <p>
        We’ll email you a code to confirm that the account is yours.
        <a href="/privacy">What is deleted, and what is kept</a>
      </p>
      <form method="post" action="/account-deletion/code">
        <label
          >Email <input name="email" type="email" autocomplete="email" value="${email}" required
        /></label>
        ${renderError(errorMessage)}
        <button class="button">Send code</button>
      </form>
    `,
  });
}

export function renderCodeForm(email: string, errorMessage?: string): string {
  return renderPage({
    title: TITLE,
    body: html`
      <h1>Check your email</h1>
      <p>Enter the six-digit code we sent to ${email}.</p>
      <p class="notice warning">
        This removes your profile, photos and messages, and can’t be undone. Your upcoming bookings
        are cancelled, with no refund in the last 12 hours before a class. Classes that you teach
        are cancelled and refunded.
      </p>
      <form method="post" action="/account-deletion/confirm">
        <input name="email" type="hidden" value="${email}" />
        <label
          >Code <input name="code" inputmode="numeric" autocomplete="one-time-code" required
        /></label>
        ${renderError(errorMessage)}
        <button class="button danger">Delete account</button>
      </form>
      <a class="button tint" href="/account-deletion">Send a new code</a>
    `,
  });
}

export function renderDeletionResult(title: string, message: string): string {
  return renderPage({
    title,
    body: html`<h1>${title}</h1>
      <p>${message}</p>`,
  });
}
