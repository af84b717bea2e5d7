-- A narrow copy of the published classes, kept by the triggers below. A booking never writes it,
-- so its pages stay all-visible and its indexes answer a search without reading the table.
CREATE TABLE class_search (
  class_id uuid PRIMARY KEY REFERENCES classes ON DELETE CASCADE,
  teacher_id uuid NOT NULL,
  category_id uuid NOT NULL,
  starts_at timestamptz NOT NULL,
  price_minor bigint NOT NULL,
  lat double precision,
  lng double precision,
  grid_cell_id integer GENERATED ALWAYS AS (get_grid_cell_id(lat, lng)) STORED,
  currency text NOT NULL,
  format text NOT NULL,
  level text,
  -- The normalized title and teacher name.
  search_text text NOT NULL
) WITH (autovacuum_vacuum_scale_factor = 0.01, autovacuum_vacuum_insert_scale_factor = 0.01);

-- One n-gram for each position of each word: the next 4 characters, or fewer at the word's end.
-- Unlike pg_trgm, these also index terms of one or two characters, which are words in Japanese.
CREATE FUNCTION build_ngram_vector(search_text text) RETURNS tsvector
LANGUAGE sql IMMUTABLE PARALLEL SAFE COST 1000
RETURN array_to_tsvector(ARRAY(
  SELECT substr(word, generate_series(1, length(word)), 4)
  FROM unnest(string_to_array(search_text, ' ')) AS word
));

-- Matches the n-gram vector of every text that contains all of `terms`, and of a few that do not.
CREATE FUNCTION build_ngram_query(terms text[]) RETURNS tsquery
LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN (
  -- The text form of a tsvector quotes the n-gram. `:*` matches it as a prefix.
  SELECT string_agg(
    array_to_tsvector(ARRAY[substr(term, start_index, 4)])::text
      || CASE WHEN length(term) < 4 THEN ':*' ELSE '' END,
    ' & '
  )::tsquery
  FROM unnest(terms) AS term, generate_series(1, greatest(1, length(term) - 3)) AS start_index
);

CREATE INDEX class_search_time_index ON class_search (starts_at, class_id)
  INCLUDE (teacher_id, category_id, price_minor, lat, lng, currency, format, level, search_text);
CREATE INDEX class_search_grid_index ON class_search (grid_cell_id, starts_at, class_id)
  INCLUDE (teacher_id, category_id, price_minor, lat, lng, currency, format, level, search_text)
  WHERE grid_cell_id IS NOT NULL;
CREATE INDEX class_search_point_index ON class_search (lat, lng)
  INCLUDE (starts_at, class_id, teacher_id, category_id, price_minor, currency, format, level, search_text)
  WHERE lat IS NOT NULL;
-- For a viewport whose latitudes hold many classes and whose longitudes hold few.
CREATE INDEX class_search_lng_index ON class_search (lng, lat) WHERE lat IS NOT NULL;
CREATE INDEX class_search_teacher_index ON class_search (teacher_id, starts_at, class_id);
CREATE INDEX class_search_category_index ON class_search (category_id, format, currency, price_minor);
CREATE INDEX class_search_price_index ON class_search (currency, price_minor);
CREATE INDEX class_search_level_index ON class_search (level) WHERE level IS NOT NULL;
-- Every search would scan the pending list of a fast-update index.
CREATE INDEX class_search_text_index ON class_search USING gin (build_ngram_vector(search_text))
  WITH (fastupdate = off);

CREATE FUNCTION copy_class_to_search() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  teacher_name text;
BEGIN
  IF NEW.status <> 'published' THEN
    DELETE FROM class_search WHERE class_id = NEW.id;
    RETURN NULL;
  END IF;

  -- The lock orders this transaction and a concurrent rename, so that one sees the other's write.
  SELECT normalized_display_name INTO teacher_name FROM users WHERE id = NEW.teacher_id FOR SHARE;
  DELETE FROM class_search WHERE class_id = NEW.id;
  INSERT INTO class_search (
    class_id, teacher_id, category_id, starts_at, price_minor, lat, lng, currency, format,
    level, search_text
  )
  VALUES (
    NEW.id, NEW.teacher_id, NEW.category_id, NEW.starts_at, NEW.price_minor, NEW.lat, NEW.lng,
    NEW.currency, NEW.format, NEW.level, NEW.normalized_title || ' ' || teacher_name
  );
  RETURN NULL;
END $$;

CREATE TRIGGER classes_search_trigger
AFTER INSERT
  OR UPDATE OF status, normalized_title, category_id, starts_at, price_minor, lat, lng, currency, format,
    level
  ON classes
FOR EACH ROW EXECUTE FUNCTION copy_class_to_search();

CREATE FUNCTION copy_teacher_name_to_search() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE class_search
  SET search_text = classes.normalized_title || ' ' || NEW.normalized_display_name
  FROM classes
  WHERE classes.id = class_search.class_id AND class_search.teacher_id = NEW.id;
  RETURN NULL;
END $$;

CREATE TRIGGER users_search_trigger
AFTER UPDATE OF normalized_display_name ON users
FOR EACH ROW WHEN (OLD.normalized_display_name <> NEW.normalized_display_name)
EXECUTE FUNCTION copy_teacher_name_to_search();

-- The unfiltered map's clusters at each zoom level. The refreshMapClusters job rewrites them.
CREATE TABLE map_clusters (
  zoom_level integer NOT NULL,
  class_count integer NOT NULL,
  lat double precision NOT NULL,
  lng double precision NOT NULL,
  bounds json NOT NULL
);
CREATE INDEX map_clusters_index ON map_clusters (zoom_level, lat, lng);
