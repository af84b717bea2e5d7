import { html, type SafeHtml } from '@remix-run/html-template';
import type { ClassSummary } from '../classes/class-summary.js';
import type { AppContext } from '../context.js';
import { searchClasses } from '../discovery/class-search-service.js';
import { findTeacher } from '../discovery/teacher-repository.js';
import type { Teacher } from '../discovery/teacher-schemas.js';
import { formatLocationAndPrice, formatShortStart } from './class-text.js';
import { getCategoryArtPath, getCoverPath } from './cover-art.js';
import {
  renderOpenButton,
  renderSharePage,
  renderTags,
  renderTextSection,
} from './render-share-page.js';

const MAX_LISTED_CLASS_COUNT = 8;

function describeTeacher({ homeCity, yearsExperience }: Teacher): string {
  const role = homeCity ? `Yoga teacher in ${homeCity}` : 'Yoga teacher';
  if (yearsExperience === 0) return role;
  return `${role} · Teaching for ${yearsExperience} ${yearsExperience === 1 ? 'year' : 'years'}`;
}

function renderClassLink(yogaClass: ClassSummary): SafeHtml {
  return html`
    <a class="class" href="/share/classes/${yogaClass.id}">
      <img src="${getCoverPath(yogaClass)}" alt="" loading="lazy" />
      <div>
        <small>${formatShortStart(yogaClass)}</small>
        ${yogaClass.title}
        <small>${formatLocationAndPrice(yogaClass)}</small>
      </div>
    </a>
  `;
}

/** Returns null when `teacherId` matches no teacher. */
export async function renderTeacherPage(
  { pool, publicUrl }: AppContext,
  teacherId: string,
): Promise<string | null> {
  const teacher = await findTeacher(pool, teacherId, new Date());
  if (!teacher) return null;
  const { items } = await searchClasses(pool, { teacherId, limit: MAX_LISTED_CLASS_COUNT });
  const { displayName: title, photoUrl, styles, bio } = teacher;
  const appPath = `teachers/${teacherId}`;
  const description = describeTeacher(teacher);
  const coverPath = getCategoryArtPath(styles[0]);
  const body = html`
    <img class="cover" src="${coverPath}" alt="" />
    ${photoUrl && html`<img class="avatar" src="${photoUrl}" alt="" />`}
    <section>
      <h1 dir="auto">${title}</h1>
      <p>${description}</p>
      ${renderTags(styles)}
    </section>
    ${renderOpenButton(appPath)} ${renderTextSection('About', bio)}
    <section>
      <h2>Upcoming classes</h2>
      ${items.length > 0 ? items.map(renderClassLink) : html`<p>Nothing scheduled yet.</p>`}
    </section>
  `;
  return renderSharePage(publicUrl, {
    appPath,
    title,
    description,
    imagePath: photoUrl ?? coverPath,
    body,
  });
}
