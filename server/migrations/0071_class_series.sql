-- The rule that an extension continues. Each occurrence is an ordinary row of classes.
CREATE TABLE class_series (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  teacher_id uuid NOT NULL REFERENCES users,
  -- ISO 8601 numbers: 1 is Monday.
  weekdays integer[] NOT NULL CHECK (weekdays <@ ARRAY[1, 2, 3, 4, 5, 6, 7]),
  interval_weeks integer NOT NULL CHECK (interval_weeks IN (1, 2)),
  -- The date from which weeks are counted.
  anchor_date date NOT NULL,
  end_date date NOT NULL,
  -- Wall time in time_zone.
  start_time time NOT NULL,
  time_zone text NOT NULL
);
CREATE INDEX class_series_teacher_index ON class_series (teacher_id);

ALTER TABLE classes ADD COLUMN series_id uuid REFERENCES class_series ON DELETE SET NULL;
CREATE INDEX classes_series_index ON classes (series_id, starts_at, id) WHERE series_id IS NOT NULL;
