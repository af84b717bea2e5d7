import { html, type SafeHtml } from '@remix-run/html-template';
import { findClosedCause } from '../classes/class-access.js';
import { formatClassTime } from '../classes/class-emails.js';
import { findClass, type ClassRow } from '../classes/class-repository.js';
import type { AppContext } from '../context.js';
import {
  formatLocationAndPrice,
  formatPrice,
  formatShortStart,
  LABEL_BY_FORMAT,
} from './class-text.js';
import { getCoverPath } from './cover-art.js';
import {
  renderOpenButton,
  renderSharePage,
  renderTags,
  renderTextSection,
} from './render-share-page.js';
import { isClassPublic } from './share-repository.js';

const LABEL_BY_LEVEL = {
  all_levels: 'All levels',
  beginner: 'Beginner',
  intermediate: 'Intermediate',
  advanced: 'Advanced',
};

function renderStatusNotice(yogaClass: ClassRow): SafeHtml | null {
  const cause = findClosedCause(yogaClass, new Date());
  if (cause === 'class_cancelled') {
    return html`<p class="notice danger">This class was cancelled.</p>`;
  }
  if (cause === 'class_ended') return html`<p class="notice warning">This class has ended.</p>`;
  if (yogaClass.freeSeatCount > 0) return null;
  return html`<p class="notice warning">This class is full.</p>`;
}

function renderFact(label: string, value: string | null): SafeHtml | null {
  return value
    ? html`<div>
        <dt>${label}</dt>
        <dd>${value}</dd>
      </div>`
    : null;
}

function renderClassBody(yogaClass: ClassRow, appPath: string): SafeHtml {
  const { title, teacher, categoryName, format, level } = yogaClass;
  const levelLabels = level ? [LABEL_BY_LEVEL[level]] : [];
  return html`
    <img class="cover" src="${getCoverPath(yogaClass)}" alt="" />
    <section>
      ${renderTags([categoryName, LABEL_BY_FORMAT[format], ...levelLabels])}
      <h1 dir="auto">${title}</h1>
      <p>with <a href="/share/teachers/${teacher.id}">${teacher.displayName}</a></p>
    </section>
    ${renderStatusNotice(yogaClass)}
    <dl>
      ${[
        renderFact('When', formatClassTime(yogaClass)),
        renderFact('Where', yogaClass.address ?? yogaClass.city),
        renderFact('Price', formatPrice(yogaClass)),
        renderFact('Language', yogaClass.language),
      ]}
    </dl>
    ${[
      renderOpenButton(appPath),
      renderTextSection('About this class', yogaClass.description),
      renderTextSection('What to bring', yogaClass.whatToBring),
    ]}
  `;
}

/** Returns null when `classId` matches no public class. */
export async function renderClassPage(
  { pool, publicUrl }: AppContext,
  classId: string,
): Promise<string | null> {
  const yogaClass = (await isClassPublic(pool, classId)) ? await findClass(pool, classId) : null;
  if (!yogaClass) return null;
  const appPath = `classes/${classId}`;
  const schedule = yogaClass.status === 'cancelled' ? 'Cancelled' : formatShortStart(yogaClass);
  return renderSharePage(publicUrl, {
    appPath,
    title: `${yogaClass.title} with ${yogaClass.teacher.displayName}`,
    description: `${schedule} · ${formatLocationAndPrice(yogaClass)}`,
    imagePath: getCoverPath(yogaClass),
    body: renderClassBody(yogaClass, appPath),
  });
}
