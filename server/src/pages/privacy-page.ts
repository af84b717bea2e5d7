import { html } from '@remix-run/html-template';
import { renderPage } from './render-page.js';

export function renderPrivacyPage(contactAddress: string): string {
  return renderPage({
    title: 'Your data',
    body: html`
      <h1>Your data</h1>
      <p>Tadasa shows no ads, does not track you and sells nothing about you.</p>
      <h2>What we keep, and why</h2>
      <p>
        <strong>Your email</strong>, to sign you in and to tell you about your classes. Other
        members never see it.
      </p>
      <p>
        <strong>Your profile</strong>: name, photo, bio, home city and links. Members see your name
        and photo, and a teacher’s whole profile. A teacher’s profile and published classes also
        have public pages for sharing. We remove the location from every photo.
      </p>
      <p>
        <strong>Classes, bookings, waitlists, reviews and who you follow</strong>, to run your
        schedule. Reviews are shown with your name.
      </p>
      <p>
        <strong>Payments</strong>: the amount, its status and the teacher’s payout account. Stripe
        and PayPal handle card and account details, which never reach us.
      </p>
      <p>
        <strong>Messages, blocks and reports.</strong> A message is shown to its recipient, and to
        our team if it is reported.
      </p>
      <h2>What we don’t keep</h2>
      <p>
        Your phone’s location is used for the search that you make, and is not stored. Your calendar
        stays on your phone. Crash reports go to Sentry without your name, email or location.
      </p>
      <h2>Deleting your account</h2>
      <p>
        Deletion removes your profile, email, photos, sent messages, reviews and notifications at
        once. If a refund is still open, we keep your email and payout account until it is settled.
        Bookings and payments stay, without your name, because the other side needs their record; so
        do the titles and dates of classes that had bookings.
      </p>
      <a class="button tint" href="/account-deletion">Delete your account</a>
      <h2>Contact</h2>
      <p>${contactAddress}</p>
    `,
  });
}
