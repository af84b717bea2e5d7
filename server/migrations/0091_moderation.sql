CREATE TABLE reports (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  -- NULL after the reporter's account deletion.
  reporter_id uuid REFERENCES users,
  subject_type text NOT NULL
    CHECK (subject_type IN ('user', 'class', 'message', 'review', 'review_reply')),
  subject_id uuid NOT NULL,
  author_id uuid NOT NULL REFERENCES users,
  -- The subject's text when it was reported, because its author can edit or delete it afterwards.
  content text NOT NULL,
  photo_id uuid,
  reason text NOT NULL
    CHECK (reason IN ('harassment', 'inappropriate', 'spam', 'misleading', 'unsafe', 'other')),
  details text NOT NULL,
  created_at timestamptz NOT NULL,
  -- NULL while the report is open.
  resolution text CHECK (resolution IN ('dismissed', 'removed')),
  resolved_at timestamptz,
  CHECK ((resolution IS NULL) = (resolved_at IS NULL))
);
CREATE UNIQUE INDEX reports_open_index ON reports (subject_type, subject_id, reporter_id)
  WHERE resolution IS NULL;
CREATE INDEX reports_reporter_index ON reports (reporter_id);
CREATE INDEX reports_author_index ON reports (author_id);
