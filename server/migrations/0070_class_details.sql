ALTER TABLE classes
  ADD COLUMN level text CHECK (level IN ('all_levels', 'beginner', 'intermediate', 'advanced')),
  ADD COLUMN language text NOT NULL DEFAULT '',
  ADD COLUMN what_to_bring text NOT NULL DEFAULT '';
