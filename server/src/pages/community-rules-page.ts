import { html } from '@remix-run/html-template';
import { renderPage } from './render-page.js';

export function renderCommunityRulesPage(contactAddress: string): string {
  return renderPage({
    title: 'Community rules',
    body: html`
      <h1>Community rules</h1>
      <p>These apply to profiles, classes, messages and reviews, and to the classes themselves.</p>
      <p><strong>Be kind.</strong> We don’t tolerate harassment, threats or hate of any kind.</p>
      <p>
        <strong>Keep it appropriate.</strong> No sexual or violent content, and no unwanted
        advances. Ask before any hands-on adjustment.
      </p>
      <p>
        <strong>Be honest.</strong> Use your own name and photos, describe classes as they are and
        review only what you experienced.
      </p>
      <p>
        <strong>Keep people safe.</strong> Teach within your training, promise no cures and share
        nobody’s private details.
      </p>
      <p><strong>No spam or scams.</strong> Never ask for a sign-in code or card details.</p>
      <h2>If something isn’t right</h2>
      <p>
        Report the person, class, message or review in the app. They won’t be told who reported
        them. You can also block anyone, from their profile or your chat.
      </p>
      <p>
        We remove what breaks these rules, and suspend accounts for serious or repeated breaches.
      </p>
      <p class="notice warning">If anyone is in danger, call your local emergency number first.</p>
      <h2>Contact</h2>
      <p>${contactAddress}</p>
    `,
  });
}
