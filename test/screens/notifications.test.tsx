import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createTestChat } from '../support/chatFactories';
import { createBookedClass, createTestBooking, createTestStudent } from '../support/factories';
import { pressButton, pressControl, pressTab } from '../support/interactions';
import { navigateToSettings, openHub } from '../support/navigation';
import { advanceTime, failRequests, renderAppAs, setCurrentTime } from '../support/renderApp';
import { runControlAction } from '../support/testServer';

async function createCashBooking() {
  const { teacher, student, yogaClass, booking } = await createBookedClass({ priceMinor: 1800 });
  const markCashReceived = () => teacher.api.post(`/bookings/${booking.id}/cash-received`);
  return { student, teacher, yogaClass, markCashReceived };
}

async function deliverNotifications() {
  await waitFor(async () => expect(await runControlAction('count-sockets')).toBe(1));
  await runControlAction('run-due-jobs');
}

describe('Notifications', () => {
  it('shows the empty state from the row on Profile', async () => {
    renderAppAs(await createTestStudent());
    await pressTab('Profile');

    await pressButton('Notifications');

    expect(await screen.findByText('No notifications yet')).toBeOnTheScreen();
  });

  describe('a pressed reminder', () => {
    beforeEach(async () => {
      const { student } = await createCashBooking();
      await setCurrentTime(new Date('2027-06-11T07:01:00Z'));
      renderAppAs(student);
      await pressButton('Notifications, 1 unread');

      await pressButton(/^Class in 24 hours · unread/);
    });

    it('opens its class', async () => {
      expect(await screen.findByText('1/10 enrolled')).toBeOnTheScreen();
    });

    it('is marked as read', async () => {
      await screen.findByText('1/10 enrolled');

      await pressButton('Back');

      expect(await screen.findByLabelText(/^Class in 24 hours · 08:0/)).toBeOnTheScreen();
    });
  });

  it('opens the booking as ended when cash was received after the class', async () => {
    const { student, markCashReceived } = await createCashBooking();
    await advanceTime({ days: 5 });
    await markCashReceived();
    renderAppAs(student, 'notifications');

    await pressButton(/^Payment received/);

    expect(await screen.findByText('This class has ended.')).toBeOnTheScreen();
  });

  it('marks all as read', async () => {
    const { teacher, yogaClass } = await createCashBooking();
    await createTestBooking(yogaClass);
    renderAppAs(teacher, 'notifications');

    await pressButton('Mark all as read');

    expect(await screen.findAllByLabelText(/^New booking · 09:4/)).toHaveLength(2);
  });
});

describe('a live notification', () => {
  it('shows a toast that opens its subject', async () => {
    const chat = await createTestChat();
    await chat.sendMessagesAs(chat.teacher, 'Look for the teal flag.');
    renderAppAs(chat.student);
    await screen.findByRole('tab', { name: 'Chats, 1 unread' });
    await deliverNotifications();

    fireEvent.press(await screen.findByText('Inés Ferrer: “Look for the teal flag.”'));

    expect(await screen.findByPlaceholderText('Message Inés')).toBeOnTheScreen();
  });

  it('shows no toast for the conversation on screen', async () => {
    const chat = await createTestChat();
    await chat.sendMessagesAs(chat.teacher, 'First');
    failRequests(({ url }) => url.endsWith('/read'));
    renderAppAs(chat.student, chat.path);
    await screen.findByText('First');

    await deliverNotifications();
    await chat.sendMessagesAs(chat.teacher, 'Second');
    await screen.findByText('Second');

    expect(screen.queryByText('New message')).not.toBeOnTheScreen();
  });

  it('updates the booking on screen', async () => {
    const { student, markCashReceived } = await createCashBooking();
    await openHub(student);
    await screen.findByText('pay at class');

    await markCashReceived();
    await deliverNotifications();

    expect(await screen.findByText('paid')).toBeOnTheScreen();
  });
});

describe('notification settings', () => {
  async function openSettings() {
    const student = await createTestStudent();
    renderAppAs(student);
    await navigateToSettings();
    return student;
  }

  it('saves a toggle on the server', async () => {
    const student = await openSettings();

    await pressControl('switch', 'Reminders');

    await waitFor(async () => {
      expect(await student.api.get('/me/notification-settings')).toMatchObject({
        reminders: false,
        messages: true,
      });
    });
  });

  it('restores a toggle that could not be saved', async () => {
    await openSettings();
    failRequests(({ method }) => method === 'patch');

    await pressControl('switch', 'Reminders');

    await screen.findByText('We couldn’t save this setting');
    expect(screen.getByRole('switch', { name: 'Reminders' })).toBeChecked();
  });

  it("registers the device's push token", async () => {
    const pushToken = { token: 'push-token', platform: 'android' };
    const device = renderAppAs(await createTestStudent());

    device.adapters.pushTokenSource.getPushToken.mockResolvedValue(pushToken);

    await waitFor(async () =>
      expect(await runControlAction('list-push-tokens')).toEqual([pushToken]),
    );
  });
});
