import type { ClassFilters, DateRange, PriceRange } from '../../types/classFilters';
import type { SelectOption } from '../../types/selection';
import { EMPTY_FILTERS, getActiveRadiusKm, isSameDateRange } from '../../utils/classFilters';
import { formatCalendarDate } from '../../utils/dateFormat';
import { formatDistance } from '../../utils/distance';
import { formatShortAmount } from '../../utils/money';
import { APPEARANCE_BY_FORMAT } from '../classes/classFormats';
import { LABEL_BY_LEVEL } from '../classes/classLevels';

export interface ActiveFilter {
  name: keyof ClassFilters;
  label: string;
  /** The change that turns this filter off. */
  removal: Partial<ClassFilters>;
}

function formatDateRange({ from, to }: DateRange): string {
  const formatDate = (date: string): string => formatCalendarDate(date, 'dayAndMonth');
  if (to === '') return `From ${formatDate(from)}`;
  if (from === '') return `Until ${formatDate(to)}`;
  return from === to ? formatDate(from) : `${formatDate(from)} – ${formatDate(to)}`;
}

function formatPriceRange({ currency, minMinor, maxMinor }: PriceRange): string {
  const minText = formatShortAmount(minMinor, currency);
  if (maxMinor === null) return `From ${minText}`;
  if (maxMinor === 0) return 'Free';
  const maxText = formatShortAmount(maxMinor, currency);
  return minMinor === 0 ? `Up to ${maxText}` : `${minText} – ${maxText}`;
}

function createActiveFilter(name: keyof ClassFilters, label: string): ActiveFilter {
  return { name, label, removal: { [name]: EMPTY_FILTERS[name] } };
}

/** Omits dates that equal one of `dateOptions`, whose own control shows them as selected. */
export function listActiveFilters(
  filters: ClassFilters,
  dateOptions: SelectOption<DateRange>[],
): ActiveFilter[] {
  const { categories, format, level, dates, price } = filters;
  const radiusKm = getActiveRadiusKm(filters);
  const activeFilters = categories.map((category): ActiveFilter => ({
    name: 'categories',
    label: category.name,
    removal: { categories: categories.filter(({ id }) => id !== category.id) },
  }));
  if (filters.following) activeFilters.push(createActiveFilter('following', 'Following'));
  if (format) activeFilters.push(createActiveFilter('format', APPEARANCE_BY_FORMAT[format].label));
  if (level) activeFilters.push(createActiveFilter('level', LABEL_BY_LEVEL[level]));
  if (!dateOptions.some(({ value }) => isSameDateRange(value, dates))) {
    activeFilters.push(createActiveFilter('dates', formatDateRange(dates)));
  }
  if (price) activeFilters.push(createActiveFilter('price', formatPriceRange(price)));
  if (radiusKm) activeFilters.push(createActiveFilter('radiusKm', formatDistance(radiusKm)));
  return activeFilters;
}
