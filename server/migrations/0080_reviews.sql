CREATE TABLE reviews (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  booking_id uuid NOT NULL UNIQUE REFERENCES bookings,
  student_id uuid NOT NULL REFERENCES users,
  teacher_id uuid NOT NULL REFERENCES users,
  rating integer NOT NULL CHECK (rating BETWEEN 1 AND 5),
  text text NOT NULL,
  -- Written by the teacher.
  reply text,
  created_at timestamptz NOT NULL
);
CREATE INDEX reviews_teacher_index ON reviews (teacher_id, created_at, id);
CREATE INDEX reviews_student_index ON reviews (student_id);

-- The totals of each teacher's reviews, kept by the trigger below. They are not columns of users,
-- whose row a class edit locks before its class, and account deletion would lock after it.
CREATE TABLE teacher_ratings (
  teacher_id uuid PRIMARY KEY REFERENCES users,
  review_count integer NOT NULL,
  rating_sum integer NOT NULL,
  -- A TeacherRating, or NULL with no review. It is stored because every row of a class list reads it.
  -- A generated column cannot call json_build_object.
  rating json GENERATED ALWAYS AS ((
    '{"average":' || trunc(rating_sum::numeric / nullif(review_count, 0), 3)::text
      || ',"count":' || review_count::text || '}'
  )::json) STORED,
  CHECK (rating_sum BETWEEN review_count AND review_count * 5)
);

CREATE FUNCTION update_teacher_rating() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF TG_OP = 'INSERT' THEN
    INSERT INTO teacher_ratings AS totals (teacher_id, review_count, rating_sum)
    VALUES (NEW.teacher_id, 1, NEW.rating)
    ON CONFLICT (teacher_id) DO UPDATE
    SET review_count = totals.review_count + 1, rating_sum = totals.rating_sum + NEW.rating;
  ELSIF TG_OP = 'UPDATE' THEN
    UPDATE teacher_ratings
    SET rating_sum = rating_sum - OLD.rating + NEW.rating
    WHERE teacher_id = OLD.teacher_id;
  ELSE
    UPDATE teacher_ratings
    SET review_count = review_count - 1, rating_sum = rating_sum - OLD.rating
    WHERE teacher_id = OLD.teacher_id;
  END IF;
  RETURN NULL;
END $$;

CREATE TRIGGER reviews_rating_trigger
AFTER INSERT OR UPDATE OF rating OR DELETE ON reviews
FOR EACH ROW EXECUTE FUNCTION update_teacher_rating();
