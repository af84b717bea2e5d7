import { describe, expect, it } from 'vitest';
import { renderStatusPage } from '../../src/pages/render-status-page.js';

describe('renderStatusPage', () => {
  it('escapes markup in the title, the message and the link', () => {
    const text = '"><script>alert(1)</script>';

    const page = renderStatusPage({ tone: 'success', title: text, message: text }, text);

    expect(page).toContain('&quot;&gt;&lt;script&gt;');
    expect(page).not.toContain('<script>');
  });
});
