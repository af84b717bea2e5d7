import type { JobHandler } from '../jobs/job.js';
import { refreshMapClusters } from './map-service.js';

export const discoveryJobHandlers: JobHandler[] = [
  {
    name: 'refreshMapClusters',
    schedule: '*/10 * * * *',
    run: ({ pool }) => refreshMapClusters(pool),
  },
];
