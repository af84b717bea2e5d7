import type { ClassLevel } from '../../services/api/generatedApi';

export const CLASS_LEVELS = ['all_levels', 'beginner', 'intermediate', 'advanced'] as const;

export const LABEL_BY_LEVEL: Record<ClassLevel, string> = {
  all_levels: 'All levels',
  beginner: 'Beginner',
  intermediate: 'Intermediate',
  advanced: 'Advanced',
};
