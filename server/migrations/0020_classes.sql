CREATE TABLE categories (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  name text NOT NULL,
  -- normalizeSearchText(name).
  normalized_name text NOT NULL UNIQUE,
  created_by uuid REFERENCES users,
  is_global boolean NOT NULL DEFAULT false,
  -- Set for global categories only.
  sort_index integer
);

INSERT INTO categories (name, normalized_name, is_global, sort_index)
SELECT name, lower(name), true, sort_index
FROM unnest(ARRAY['Vinyasa', 'Hatha', 'Meditation', 'Yin', 'Breathwork', 'Nidra', 'Ashtanga'])
  WITH ORDINALITY AS names (name, sort_index);

-- The free space lets seat updates stay on their page. No index may cover enrolled_count.
CREATE TABLE classes (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  teacher_id uuid NOT NULL REFERENCES users,
  title text NOT NULL,
  -- normalizeSearchText(title).
  normalized_title text NOT NULL,
  description text NOT NULL,
  level text CHECK (level IN ('all_levels', 'beginner', 'intermediate', 'advanced')),
  language text NOT NULL DEFAULT '',
  what_to_bring text NOT NULL DEFAULT '',
  category_id uuid NOT NULL REFERENCES categories,
  cover_photo_id uuid REFERENCES photos ON DELETE SET NULL,
  format text NOT NULL CHECK (format IN ('in_person', 'online', 'retreat')),
  starts_at timestamptz NOT NULL,
  time_zone text NOT NULL,
  duration_min integer NOT NULL CHECK (duration_min BETWEEN 15 AND 20160),
  capacity integer NOT NULL CHECK (capacity BETWEEN 1 AND 500),
  enrolled_count integer NOT NULL DEFAULT 0,
  price_minor bigint NOT NULL CHECK (price_minor >= 0),
  currency text NOT NULL,
  payment_methods text[] NOT NULL CHECK (payment_methods <@ ARRAY['card', 'paypal', 'cash']),
  address text,
  lat double precision CHECK (lat BETWEEN -90 AND 90),
  lng double precision CHECK (lng BETWEEN -180 AND 180),
  -- The GeoNames id that the address matched, and that town's name.
  place_id text,
  city text,
  meeting_url text,
  status text NOT NULL CHECK (status IN ('draft', 'published', 'cancelled', 'completed')),
  cancel_reason text,
  -- Counts the changes since publishing. It is the SEQUENCE of the class's calendar event.
  revision integer NOT NULL DEFAULT 0,
  updated_at timestamptz NOT NULL,
  CONSTRAINT classes_enrolled_count_check CHECK (enrolled_count BETWEEN 0 AND capacity),
  CHECK ((lat IS NULL) = (lng IS NULL)),
  CHECK (format <> 'online' OR lat IS NULL)
) WITH (fillfactor = 90);
CREATE INDEX classes_teacher_index ON classes (teacher_id, status, starts_at, id);
CREATE INDEX classes_cover_photo_index ON classes (cover_photo_id) WHERE cover_photo_id IS NOT NULL;
-- The category list uses it to find the categories that have a published class.
CREATE INDEX classes_category_index ON classes (category_id, starts_at) WHERE status = 'published';

-- A job can run twice; its row here makes the second run send nothing.
CREATE TABLE sent_reminders (
  class_id uuid NOT NULL REFERENCES classes ON DELETE CASCADE,
  starts_at timestamptz NOT NULL,
  lead_hours integer NOT NULL,
  PRIMARY KEY (class_id, starts_at, lead_hours)
);
