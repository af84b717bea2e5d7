import { html, type SafeHtml } from '@remix-run/html-template';
import { renderPage } from '../pages/render-page.js';
import { getCategoryArtPath } from './cover-art.js';
import { SHARE_STYLES } from './share-styles.js';

const STYLE_ELEMENT = html.raw`<style>${SHARE_STYLES}</style>`;

interface SharePage {
  /** The page is at `/share/{appPath}`. */
  appPath: string;
  title: string;
  description: string;
  imagePath: string;
  body: SafeHtml;
}

/** Adds the tags from which other apps build a link preview. */
export function renderSharePage(publicUrl: string, page: SharePage): string {
  const { appPath, title, description, imagePath, body } = page;
  const head = html`
    <meta name="description" content="${description}" />
    <meta property="og:type" content="website" />
    <meta property="og:site_name" content="Tadasa" />
    <meta property="og:title" content="${title}" />
    <meta property="og:description" content="${description}" />
    <meta property="og:url" content="${publicUrl}/share/${appPath}" />
    <meta property="og:image" content="${publicUrl}${imagePath}" />
    <meta name="twitter:card" content="summary_large_image" />
    ${STYLE_ELEMENT}
  `;
  return renderPage({ title, head, body });
}

export function renderTags(labels: string[]): SafeHtml | null {
  if (labels.length === 0) return null;
  return html`<div class="tags">${labels.map((label) => html`<span>${label}</span>`)}</div>`;
}

export function renderTextSection(heading: string, text: string): SafeHtml | null {
  if (text === '') return null;
  return html`<section>
    <h2>${heading}</h2>
    <p class="text" dir="auto">${text}</p>
  </section>`;
}

export function renderOpenButton(appPath: string): SafeHtml {
  return html`<a class="button" href="tadasa://${appPath}">Open in Tadasa</a>`;
}

export function renderNotFoundPage(): string {
  const title = 'This page isn’t available';
  const body = html`
    <img class="cover" src="${getCategoryArtPath()}" alt="" />
    <h1>${title}</h1>
    <p>The link may be incomplete, or what it led to was removed.</p>
    <a class="button" href="tadasa://">Find a class in Tadasa</a>
  `;
  return renderPage({ title, head: STYLE_ELEMENT, body });
}
