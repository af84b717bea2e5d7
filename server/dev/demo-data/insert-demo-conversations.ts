import { randomUUID } from 'node:crypto';
import { milliseconds, subMilliseconds, type Duration } from 'date-fns';
import { upsertConversation } from '../../src/chat/conversation-repository.js';
import { insertMessage, updateReadAt } from '../../src/chat/message-repository.js';
import { createNotifications } from '../../src/notifications/create-notifications.js';
import { AIKO, INES, LUCAS, MAYA, RITA, TOMAS, type DemoPerson } from './demo-people.js';
import type { InsertedClass } from './insert-demo-class.js';
import { findOrInsertDemoUser, type DemoContext } from './insert-demo-users.js';

interface DemoConversation {
  student: DemoPerson;
  classTitle: string;
  /** The number of messages at the end that their recipient has not read. */
  unreadCount: number;
  messages: [sender: DemoPerson, age: Duration, body: string][];
}

const DEMO_CONVERSATIONS: DemoConversation[] = [
  {
    student: MAYA,
    classTitle: 'Seaside Morning Vinyasa',
    unreadCount: 2,
    messages: [
      [
        INES,
        { hours: 40, minutes: 37 },
        'Thanks for booking, Maya. Ask me anything before the class.',
      ],
      [MAYA, { minutes: 13 }, 'Hi Inés! Is Saturday’s class fine for a beginner?'],
      [INES, { minutes: 9 }, 'Of course! I offer an easier option for every pose.'],
      [INES, { minutes: 9 }, 'Look for the teal flag.'],
    ],
  },
  {
    student: MAYA,
    classTitle: 'Golden Hour Hatha',
    unreadCount: 1,
    messages: [[RITA, { minutes: 86 }, 'Ring the top bell when you arrive.']],
  },
  {
    student: MAYA,
    classTitle: 'Yoga Nidra for Deep Rest',
    unreadCount: 0,
    messages: [
      [AIKO, { hours: 26 }, 'How did you feel after your first nidra?'],
      [MAYA, { hours: 25 }, 'Thank you, I slept so well.'],
    ],
  },
  {
    student: MAYA,
    classTitle: 'Midday Meditation',
    unreadCount: 0,
    messages: [[TOMAS, { days: 4, hours: 19 }, 'Lovely to have you in class today.']],
  },
  {
    student: MAYA,
    classTitle: 'Ashtanga Foundations',
    unreadCount: 0,
    messages: [[MAYA, { days: 13 }, 'Sorry I missed it!']],
  },
  {
    student: LUCAS,
    classTitle: 'Seaside Morning Vinyasa',
    unreadCount: 1,
    messages: [[LUCAS, { minutes: 47 }, 'Is there somewhere to leave a bike near the beach?']],
  },
];

async function insertDemoConversation(
  context: DemoContext,
  classes: InsertedClass[],
  { student, classTitle, unreadCount, messages }: DemoConversation,
): Promise<void> {
  const { transaction, now } = context;
  const studentId = await findOrInsertDemoUser(context, student);
  const studentBookings = classes
    .filter(({ yogaClass }) => yogaClass.title === classTitle)
    .flatMap(({ bookings }) => bookings)
    .filter((booking) => booking.studentId === studentId);
  const nearestBooking =
    studentBookings.find(({ startsAt }) => startsAt > now) ?? studentBookings.at(-1);
  if (!nearestBooking) throw new Error(`${student.displayName} has no booking of "${classTitle}"`);
  const { teacherId, classId } = nearestBooking;
  const conversationId = await upsertConversation(transaction, studentId, {
    otherMemberId: teacherId,
    classId,
  });

  for (const [index, [sender, age, body]] of messages.entries()) {
    const [senderId, recipientId] =
      sender === student ? [studentId, teacherId] : [teacherId, studentId];
    const sentAt = subMilliseconds(now, milliseconds(age));
    const newMessage = { conversationId, senderId, recipientId, body, tempId: randomUUID() };
    const message = await insertMessage(transaction, newMessage, sentAt);
    if (!message) throw new Error(`tempId (${newMessage.tempId}) is not unique`);

    if (index < messages.length - unreadCount) {
      await updateReadAt(transaction, { ...message, readerId: recipientId, readAt: sentAt });
    } else {
      const references = { userId: recipientId, conversationId, messageId: message.id };
      await createNotifications(transaction, [{ type: 'message', ...references }], sentAt);
    }
  }
}

export async function insertDemoConversations(
  context: DemoContext,
  classes: InsertedClass[],
): Promise<void> {
  for (const conversation of DEMO_CONVERSATIONS) {
    await insertDemoConversation(context, classes, conversation);
  }
}
