import { subHours } from 'date-fns';
import type { JobHandler } from '../jobs/job.js';
import { deleteUnusedPhotos } from './photo-repository.js';

/** An upload is unreferenced until its form is saved. */
const UNUSED_PHOTO_RETENTION_HOURS = 24;

export const photoJobHandlers: JobHandler[] = [
  {
    name: 'deleteUnusedPhotos',
    schedule: '20 3 * * *',
    run: ({ pool }) => deleteUnusedPhotos(pool, subHours(new Date(), UNUSED_PHOTO_RETENTION_HOURS)),
  },
];
