import { readFile } from 'node:fs/promises';
import { z } from 'zod';
import type { ClassSummary } from '../classes/class-summary.js';

/** `npm run generate:art` in the app renders these files from the app's cover art. */
const COVERS_DIRECTORY_URL = new URL('../../assets/covers/', import.meta.url);

export const coverArtNameSchema = z.enum([
  'dunes',
  'forest',
  'lotus',
  'moon',
  'mountains',
  'ocean',
  'stones',
  'sunrise',
]);
type CoverArtName = z.output<typeof coverArtNameSchema>;

const ART_BY_CATEGORY_NAME = new Map<string, CoverArtName>([
  ['Ashtanga', 'dunes'],
  ['Breathwork', 'forest'],
  ['Meditation', 'stones'],
  ['Nidra', 'moon'],
  ['Vinyasa', 'ocean'],
  ['Yin', 'lotus'],
]);

export function readCoverArt(name: CoverArtName): Promise<Buffer> {
  return readFile(new URL(`${name}.jpg`, COVERS_DIRECTORY_URL));
}

function getArtPath(name: CoverArtName): string {
  return `/share/covers/${name}`;
}

export function getCategoryArtPath(categoryName = ''): string {
  return getArtPath(ART_BY_CATEGORY_NAME.get(categoryName) ?? 'sunrise');
}

export function getCoverPath({ coverPhotoUrl, format, categoryName }: ClassSummary): string {
  if (coverPhotoUrl !== null) return coverPhotoUrl;
  return format === 'retreat' ? getArtPath('mountains') : getCategoryArtPath(categoryName);
}
