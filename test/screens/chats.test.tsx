import { screen } from '@testing-library/react-native';
import { createTestChat } from '../support/chatFactories';
import {
  createBookedClass,
  createTestClass,
  createTestStudent,
  createTestTeacher,
} from '../support/factories';
import { pressButton, pressTab } from '../support/interactions';
import { openHub } from '../support/navigation';
import { failRequests, renderAppAs } from '../support/renderApp';

describe('Chats', () => {
  it('shows the empty state to a user with no conversation', async () => {
    renderAppAs(await createTestStudent());

    await pressTab('Chats');

    expect(await screen.findByText('No chats yet')).toBeOnTheScreen();
  });

  it('prefixes the user’s own last message with "You"', async () => {
    const chat = await createTestChat();
    await chat.sendMessagesAs(chat.student, 'Sorry I missed it!');
    renderAppAs(chat.student);

    await pressTab('Chats');

    expect(await screen.findByText('You: Sorry I missed it!')).toBeOnTheScreen();
  });

  it('counts arriving messages on the tab and on their conversation', async () => {
    const chat = await createTestChat();
    renderAppAs(chat.student);
    await pressTab('Chats');
    await screen.findByText('No chats yet');

    await chat.sendMessagesAs(chat.teacher, 'Of course!', 'Look for the teal flag.');

    expect(await screen.findByRole('tab', { name: 'Chats, 2 unread' })).toBeOnTheScreen();
    expect(await screen.findByLabelText(/^Inés Ferrer · 2 unread.*teal flag/)).toBeOnTheScreen();
  });

  it('clears the badge once the conversation has been opened', async () => {
    const chat = await createTestChat();
    await chat.sendMessagesAs(chat.teacher, 'Welcome');
    renderAppAs(chat.student);
    await pressTab('Chats, 1 unread');

    await pressButton(/^Inés Ferrer/);
    await screen.findByLabelText('Welcome');
    await pressButton('Back');

    expect(await screen.findByLabelText('Chats')).toBeOnTheScreen();
  });
});

describe('Chat button', () => {
  it('opens the conversation with the teacher from Class Detail', async () => {
    renderAppAs(await createTestStudent(), `classes/${(await createTestClass()).id}`);

    await pressButton('Chat with Inés Ferrer');

    expect(await screen.findByText('Say hello to Inés')).toBeOnTheScreen();
  });

  it('opens the conversation with the teacher from the next booking', async () => {
    const { student } = await createBookedClass();
    await openHub(student);

    await pressButton('Chat with Inés Ferrer');

    expect(await screen.findByText('Say hello to Inés')).toBeOnTheScreen();
  });

  it('opens the conversation with a student from Enrollments', async () => {
    const { teacher } = await createBookedClass();
    renderAppAs(teacher, 'notifications');
    await pressButton(/^New booking/);

    await pressButton('Chat with Maya Okafor');

    expect(await screen.findByText('Say hello to Maya')).toBeOnTheScreen();
  });

  it("is absent from the teacher's own class", async () => {
    const teacher = await createTestTeacher();
    renderAppAs(teacher, `classes/${(await createTestClass({ teacher })).id}`);

    await screen.findByText('0/10 enrolled');

    expect(screen.queryByLabelText(/^Chat with/)).not.toBeOnTheScreen();
  });

  it('shows a toast when the server is unreachable', async () => {
    renderAppAs(await createTestStudent(), `classes/${(await createTestClass()).id}`);
    failRequests(({ url }) => url === '/conversations');

    await pressButton('Chat with Inés Ferrer');

    expect(await screen.findByText('We couldn’t open this chat')).toBeOnTheScreen();
  });
});
