import { expect } from '@playwright/test';
import {
  clickButton,
  clickControl,
  getVisibleText,
  openApp,
  sendChatMessage,
  test,
} from '../support/browserFixtures';
import { createTestChat } from '../support/chatFactories';
import { createTestClass, createTestStudent, createTestTeacher } from '../support/factories';
import { runControlAction } from '../support/testServer';

test('a student and a teacher chat live', async ({ page: studentPage, browser }) => {
  const teacher = await createTestTeacher();
  const yogaClass = await createTestClass({ teacher });
  const teacherPage = await browser.newPage();
  await openApp(teacherPage, teacher);
  await clickControl(teacherPage, 'tab', 'Chats');
  await openApp(studentPage, await createTestStudent(), `classes/${yogaClass.id}`);

  await clickButton(studentPage, 'Chat with Inés Ferrer');
  await sendChatMessage(studentPage, 'Is it fine for a beginner?');
  await expect(teacherPage.getByLabel(/^Maya Okafor · 1 unread.*beginner/)).toBeVisible();
  await runControlAction('run-due-jobs');
  await clickButton(teacherPage, /^New message/);
  await sendChatMessage(teacherPage, 'Of course!');

  await expect(getVisibleText(studentPage, / · read$/)).toBeVisible();
  await expect(getVisibleText(studentPage, 'Of course!')).toBeVisible();
  await teacherPage.close();
});

test('a long conversation opens at its end, pages back, and returns to the end on sending', async ({
  page,
}) => {
  const chat = await createTestChat();
  const bodies = Array.from({ length: 110 }, (_, index) => `Message ${index + 1}.`);
  await chat.sendMessagesAs(chat.teacher, ...bodies.slice(0, 55));
  await chat.sendMessagesAs(chat.student, ...bodies.slice(55));
  await openApp(page, chat.student, chat.path);
  await expect(page.getByText('Message 110.')).toBeInViewport();

  await page.getByText('Message 110.').hover();
  await expect(async () => {
    await page.mouse.wheel(0, -1500);
    await expect(page.getByText('Message 1.')).toBeInViewport({ timeout: 200 });
  }).toPass({ timeout: 60_000 });
  await sendChatMessage(page, 'The latest');

  await expect(page.getByLabel('You: The latest', { exact: true })).toBeInViewport();
});
