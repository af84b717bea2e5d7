import type { Category, ClassLevel, ClassSummary } from '../services/api/generatedApi';

export interface PriceRange {
  currency: string;
  minMinor: number;
  maxMinor: number | null;
}

/** Inclusive `yyyy-MM-dd` dates on the device's calendar. An empty one leaves that end open. */
export interface DateRange {
  from: string;
  to: string;
}

export interface ClassFilters {
  categories: Pick<Category, 'id' | 'name'>[];
  format: ClassSummary['format'] | null;
  level: ClassLevel | null;
  dates: DateRange;
  price: PriceRange | null;
  radiusKm: number | null;
  /** Only teachers whom the user follows. */
  following: boolean;
}

/** A filter that the filter sheet edits. */
export type FilterName = Exclude<keyof ClassFilters, 'following'>;
