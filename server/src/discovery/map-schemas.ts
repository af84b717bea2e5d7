import { z } from 'zod';
import { pageQuerySchema } from '../http/pagination.js';
import { latitudeQuerySchema, longitudeQuerySchema } from '../http/query-schemas.js';
import { classFiltersSchema } from './class-filter-schemas.js';

const boundsSchema = z
  .object({ south: z.number(), west: z.number(), north: z.number(), east: z.number() })
  .meta({ id: 'Bounds' });
export type Bounds = z.output<typeof boundsSchema>;

export const mapQuerySchema = classFiltersSchema
  .safeExtend({
    south: latitudeQuerySchema,
    west: longitudeQuerySchema.describe('Greater than east when the area crosses the antimeridian'),
    north: latitudeQuerySchema,
    east: longitudeQuerySchema,
  })
  .refine(({ south, north }) => south <= north, { path: ['north'], error: 'too_small' });
export type MapQuery = z.output<typeof mapQuerySchema>;

export const mapClassesQuerySchema = mapQuerySchema.safeExtend(pageQuerySchema.shape);

const mapClusterSchema = z
  .object({ lat: z.number(), lng: z.number(), classCount: z.int(), bounds: boundsSchema })
  .meta({ id: 'MapCluster', description: 'Nearby classes. Zooming to bounds separates them.' });
export type MapCluster = z.output<typeof mapClusterSchema>;

const mapPinSchema = mapClusterSchema.extend({ priceMinor: z.int(), currency: z.string() }).meta({
  id: 'MapPin',
  description: "The classes of one venue, with the soonest one's price.",
});
export type MapPin = z.output<typeof mapPinSchema>;

export const mapMarkersSchema = z
  .object({
    pins: z.array(mapPinSchema),
    clusters: z.array(mapClusterSchema),
    totalCount: z.int().describe('The number of classes in pins and clusters'),
    isPartial: z.boolean().describe('The markers cover only the soonest matches'),
  })
  .meta({ id: 'MapMarkers' });
export type MapMarkers = z.output<typeof mapMarkersSchema>;
