import { html, type SafeHtml } from '@remix-run/html-template';
import { z } from 'zod';
import { PAGE_STYLES } from './page-styles.js';

/** The response of a route that returns a page. */
export const PAGE_RESPONSE = { response: z.string(), responseContentType: 'text/html' };

const STYLE_ELEMENT = html.raw`<style>${PAGE_STYLES}</style>`;

const LOGO_MARK = html`
  <svg width="44" height="44" viewBox="0 0 96 96" fill="currentColor" aria-hidden="true">
    <circle cx="48" cy="25" r="8.5" fill="#FF8A65" />
    <path d="M44.6 39.5Q48 35 51.4 39.5L65 58Q54 60 48 67Q42 60 31 58z" />
    <path d="M15 62Q37 59 46.5 76Q24 80 15 62zM81 62Q59 59 49.5 76Q72 80 81 62z" opacity="0.75" />
  </svg>
`;

interface PageContent {
  title: string;
  body: SafeHtml;
  /** Further elements of `<head>`. */
  head?: SafeHtml;
}

/** The layout of every server-rendered page. The `html` tag escapes each value that is not SafeHtml. */
export function renderPage({ title, body, head }: PageContent): string {
  const page = html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title} · Tadasa</title>
        <link rel="icon" href="data:," />
        ${STYLE_ELEMENT} ${head}
      </head>
      <body>
        <header>${LOGO_MARK} Tadasa</header>
        <main>${body}</main>
      </body>
    </html>`;
  return String(page);
}
