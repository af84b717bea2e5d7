ALTER TABLE class_search ADD COLUMN level text;
UPDATE class_search
SET level = classes.level
FROM classes
WHERE classes.id = class_search.class_id AND classes.level IS NOT NULL;

DROP INDEX class_search_time_index, class_search_grid_index, class_search_point_index;
CREATE INDEX class_search_time_index ON class_search (starts_at, class_id)
  INCLUDE (teacher_id, category_id, price_minor, lat, lng, currency, format, level, search_text);
CREATE INDEX class_search_grid_index ON class_search (grid_cell_id, starts_at, class_id)
  INCLUDE (teacher_id, category_id, price_minor, lat, lng, currency, format, level, search_text)
  WHERE grid_cell_id IS NOT NULL;
CREATE INDEX class_search_point_index ON class_search (lat, lng)
  INCLUDE (starts_at, class_id, teacher_id, category_id, price_minor, currency, format, level, search_text)
  WHERE lat IS NOT NULL;
CREATE INDEX class_search_level_index ON class_search (level) WHERE level IS NOT NULL;

CREATE OR REPLACE FUNCTION copy_class_to_search() RETURNS trigger LANGUAGE plpgsql AS $$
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

CREATE OR REPLACE TRIGGER classes_search_trigger
AFTER INSERT
  OR UPDATE OF status, normalized_title, category_id, starts_at, price_minor, lat, lng, currency, format,
  level
ON classes
FOR EACH ROW EXECUTE FUNCTION copy_class_to_search();
