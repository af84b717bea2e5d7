-- A row holds references only. Names, titles and message bodies are joined when it is read.
CREATE TABLE notifications (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users,
  type text NOT NULL,
  ref_id uuid NOT NULL,
  -- A booking and its class are never deleted, so foreign key checks would only slow booking down.
  class_id uuid,
  booking_id uuid,
  message_id uuid REFERENCES messages ON DELETE CASCADE,
  details jsonb NOT NULL,
  read boolean NOT NULL DEFAULT false,
  created_at timestamptz NOT NULL
);
CREATE INDEX notifications_user_index ON notifications (user_id, created_at, id);
CREATE INDEX notifications_unread_index ON notifications (user_id) WHERE NOT read;
CREATE INDEX notifications_message_index ON notifications (message_id) WHERE message_id IS NOT NULL;
CREATE UNIQUE INDEX notifications_conversation_index ON notifications (user_id, ref_id)
  WHERE type = 'message';

-- A user with no row has every category turned on.
CREATE TABLE notification_settings (
  user_id uuid PRIMARY KEY REFERENCES users,
  bookings boolean NOT NULL,
  payments boolean NOT NULL,
  messages boolean NOT NULL,
  reminders boolean NOT NULL,
  new_classes boolean NOT NULL
);

CREATE TABLE device_tokens (
  token text PRIMARY KEY,
  platform text NOT NULL CHECK (platform IN ('ios', 'android')),
  user_id uuid NOT NULL REFERENCES users,
  session_id uuid NOT NULL REFERENCES sessions ON DELETE CASCADE
);
CREATE INDEX device_tokens_user_index ON device_tokens (user_id);
CREATE INDEX device_tokens_session_index ON device_tokens (session_id);
