CREATE TABLE waitlist_entries (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  class_id uuid NOT NULL REFERENCES classes ON DELETE CASCADE,
  student_id uuid NOT NULL REFERENCES users,
  -- Assigned under the class's lock, so it is the order of joining.
  sequence_number bigint GENERATED ALWAYS AS IDENTITY,
  -- Set while a seat is reserved for the student.
  offer_expires_at timestamptz,
  UNIQUE (student_id, class_id)
);
CREATE INDEX waitlist_entries_class_index ON waitlist_entries (class_id, sequence_number);

-- The offer holders are copied to the class row because a statement that has waited for the row's
-- lock rereads only that row. So booking checks and consumes an offer in its single statement.
ALTER TABLE classes ADD COLUMN offered_student_ids uuid[] NOT NULL DEFAULT '{}';
ALTER TABLE classes
  ADD COLUMN offered_count integer GENERATED ALWAYS AS (cardinality(offered_student_ids)) STORED,
  ADD CONSTRAINT classes_offered_count_check CHECK (enrolled_count + offered_count <= capacity);

-- A class with no booking can be deleted, and its notifications are deleted with it.
ALTER TABLE notifications ADD COLUMN deletable_class_id uuid
  GENERATED ALWAYS AS (CASE WHEN booking_id IS NULL THEN class_id END) STORED
  REFERENCES classes ON DELETE CASCADE;
CREATE INDEX notifications_deletable_class_index ON notifications (deletable_class_id, user_id)
  WHERE deletable_class_id IS NOT NULL;
