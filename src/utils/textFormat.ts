import { getDeviceLocale } from './deviceLocale';
import { getNumberFormatter } from './intlFormatters';

const LEFT_TO_RIGHT_MARK = '\u200e';
const RIGHT_TO_LEFT_PATTERN = /[\u0590-\u08ff]/;

export function formatNumber(value: number): string {
  return getNumberFormatter(getDeviceLocale()).format(value);
}

/** "1 spot", "2 spots" */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

/** A count and its unit, for a StatisticsRow. */
export function createStatistic(
  count: number,
  singular: string,
  plural: string,
): { value: string; label: string } {
  return { value: formatNumber(count), label: count === 1 ? singular : plural };
}

/** Joins the parts that are present: "In person · €18". */
export function joinDetails(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** The length as the server counts it. */
export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

export function getFirstName(displayName: string): string {
  return displayName.split(/\s+/)[0] ?? displayName;
}

export function getInitials(displayName: string): string {
  const initials = displayName
    .trim()
    .split(/\s+/)
    .map((word) => Array.from(word)[0]);
  return [initials[0], initials.slice(1).at(-1)].join('').toUpperCase();
}

/** "https://example.com/" gives "example.com". */
export function formatLink(url: string): string {
  return url.replace(/^https:\/\/([^/]+)(\/$)?/, '$1');
}

/** An English sentence that starts with an Arabic or Hebrew name would otherwise run right to left. */
export function forceLeftToRight(sentence: string): string {
  return RIGHT_TO_LEFT_PATTERN.test(sentence) ? LEFT_TO_RIGHT_MARK + sentence : sentence;
}
