-- Tells the category list which categories have a published class.
CREATE INDEX classes_category_index ON classes (category_id, starts_at) WHERE status = 'published';
