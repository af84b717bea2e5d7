CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  -- Lower case. NULL only after account deletion.
  email text UNIQUE,
  -- Empty until Profile Setup is saved.
  display_name text NOT NULL DEFAULT '',
  -- normalizeSearchText(display_name).
  normalized_display_name text NOT NULL DEFAULT '',
  photo_id uuid,
  bio text NOT NULL DEFAULT '',
  home_city text,
  home_lat double precision CHECK (home_lat BETWEEN -90 AND 90),
  home_lng double precision CHECK (home_lng BETWEEN -180 AND 180),
  is_teacher boolean NOT NULL DEFAULT false,
  social_links jsonb NOT NULL DEFAULT '[]',
  created_at timestamptz NOT NULL,
  suspended_at timestamptz,
  deleted_at timestamptz,
  CHECK ((email IS NULL) = (deleted_at IS NOT NULL)),
  CHECK ((home_lat IS NULL) = (home_lng IS NULL))
);

-- Every user has a row, so turning "I teach" off and on keeps its values.
CREATE TABLE teacher_profiles (
  user_id uuid PRIMARY KEY REFERENCES users,
  styles text[] NOT NULL DEFAULT '{}',
  years_experience integer NOT NULL DEFAULT 0 CHECK (years_experience BETWEEN 0 AND 70),
  stripe_account_id text UNIQUE,
  -- The ISO 3166-1 code that stripe_account_id was created with.
  stripe_country text,
  stripe_ready boolean NOT NULL DEFAULT false,
  paypal_email text,
  accepts_cash boolean NOT NULL DEFAULT false
);

CREATE TABLE photos (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  owner_id uuid NOT NULL REFERENCES users,
  jpeg_bytes bytea NOT NULL,
  created_at timestamptz NOT NULL
);
CREATE INDEX photos_owner_index ON photos (owner_id);

ALTER TABLE users ADD FOREIGN KEY (photo_id) REFERENCES photos ON DELETE SET NULL;
CREATE INDEX users_photo_index ON users (photo_id) WHERE photo_id IS NOT NULL;

CREATE TABLE sign_in_codes (
  email text PRIMARY KEY,
  code_hash bytea NOT NULL,
  attempt_count integer NOT NULL DEFAULT 0,
  expires_at timestamptz NOT NULL
);

CREATE TABLE sessions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users,
  token_hash bytea NOT NULL UNIQUE,
  last_used_at timestamptz NOT NULL
);
CREATE INDEX sessions_user_index ON sessions (user_id);

-- The column names and their order are those of rate-limiter-flexible.
CREATE TABLE rate_limits (
  key varchar(255) PRIMARY KEY,
  points integer NOT NULL DEFAULT 0,
  expire bigint
);
