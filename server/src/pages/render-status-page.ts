import { html } from '@remix-run/html-template';
import { renderPage } from './render-page.js';

const ICON_BY_TONE = {
  success: html`<path d="M5 13l4.5 4.5L19 7" />`,
  warning: html`<circle cx="12" cy="12" r="9" /><path d="M12 7v5.5h4" />`,
  danger: html`<path d="M6.5 6.5l11 11M17.5 6.5l-11 11" />`,
};

export interface PageStatus {
  tone: keyof typeof ICON_BY_TONE;
  title: string;
  message: string;
}

/** Opens `tadasa://{appPath}`. The button is for browsers that open an app only on a tap. */
export function renderStatusPage({ tone, title, message }: PageStatus, appPath: string): string {
  const appUrl = `tadasa://${appPath}`;
  return renderPage({
    title,
    head: html`<meta http-equiv="refresh" content="0; url=${appUrl}" />`,
    body: html`
      <section class="status ${tone}">
        <svg viewBox="0 0 24 24" aria-hidden="true">${ICON_BY_TONE[tone]}</svg>
        <h1>${title}</h1>
        <p>${message}</p>
      </section>
      <a class="button" href="${appUrl}">Open Tadasa</a>
    `,
  });
}
