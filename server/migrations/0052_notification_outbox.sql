-- Notifications that no delivery job covers yet. A row is written in its notification's transaction.
CREATE TABLE notification_outbox (
  sequence_number bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  notification_id uuid NOT NULL
);
