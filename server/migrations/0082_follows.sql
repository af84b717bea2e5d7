CREATE TABLE follows (
  follower_id uuid NOT NULL REFERENCES users,
  teacher_id uuid NOT NULL REFERENCES users,
  PRIMARY KEY (follower_id, teacher_id),
  CHECK (follower_id <> teacher_id)
);
CREATE INDEX follows_teacher_index ON follows (teacher_id, follower_id);
