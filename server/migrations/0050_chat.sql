-- The members are stored in id order, so a pair of users has one conversation.
CREATE TABLE conversations (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  first_member_id uuid NOT NULL REFERENCES users,
  second_member_id uuid NOT NULL REFERENCES users,
  -- The class from which the conversation was last opened.
  class_id uuid REFERENCES classes ON DELETE SET NULL,
  last_sequence_number integer NOT NULL DEFAULT 0,
  -- NULL until the first message.
  last_message_at timestamptz,
  CHECK (first_member_id < second_member_id),
  UNIQUE (first_member_id, second_member_id)
);
CREATE INDEX conversations_second_member_index ON conversations (second_member_id);
CREATE INDEX conversations_class_index ON conversations (class_id);

CREATE TABLE messages (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  conversation_id uuid NOT NULL REFERENCES conversations ON DELETE CASCADE,
  -- Assigned under the conversation's row lock, so messages commit in this order.
  sequence_number integer NOT NULL,
  sender_id uuid NOT NULL REFERENCES users,
  recipient_id uuid NOT NULL REFERENCES users,
  -- The sender's idempotency key.
  temp_id text NOT NULL,
  body text NOT NULL,
  sent_at timestamptz NOT NULL,
  read_at timestamptz,
  UNIQUE (conversation_id, sequence_number),
  UNIQUE (sender_id, temp_id)
);
CREATE INDEX messages_unread_index ON messages (recipient_id, conversation_id) WHERE read_at IS NULL;

-- Events too large for NOTIFY. @socket.io/postgres-adapter defines the columns and deletes old rows.
CREATE UNLOGGED TABLE socket_io_attachments (
  id bigserial PRIMARY KEY,
  created_at timestamptz NOT NULL DEFAULT now(),
  payload bytea NOT NULL
);
