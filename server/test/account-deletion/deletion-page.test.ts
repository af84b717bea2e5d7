import { describe, expect, it } from 'vitest';
import { anonymousApi } from '../support/test-server.js';
import { createTestStudent, getLatestSignInCode } from '../support/user-factories.js';

function submitForm(step: string, fields: object) {
  return anonymousApi.post(`/account-deletion/${step}`).type('form').send(fields);
}

async function confirmDeletion(email: string) {
  await submitForm('code', { email }).expect(200);
  return submitForm('confirm', { email, code: getLatestSignInCode() });
}

describe('the account deletion page', () => {
  it('is linked from the privacy page', async () => {
    expect((await anonymousApi.get('/privacy')).text).toContain('href="/account-deletion"');
  });

  it('deletes the account that the code was sent to', async () => {
    const student = await createTestStudent();

    await confirmDeletion(student.email);

    expect((await student.api.get('/me')).status).toBe(401);
  });

  it('keeps the account and shows the error for a wrong code', async () => {
    const student = await createTestStudent();

    const response = await submitForm('confirm', { email: student.email, code: '000000' });

    expect(response.text).toContain('Code invalid or expired');
    expect((await student.api.get('/me')).status).toBe(200);
  });

  it('shows "Nothing to delete" when the email has no account', async () => {
    expect((await confirmDeletion('nobody@example.com')).text).toContain('Nothing to delete');
  });

  it('shows an invalid email again, escaped', async () => {
    const response = await submitForm('code', { email: '"><script>' }).expect(400);

    expect(response.text).toContain('&lt;script&gt;');
  });
});
