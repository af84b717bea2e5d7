import { z } from 'zod';
import { latitudeQuerySchema, longitudeQuerySchema } from '../http/query-schemas.js';

export const coordinatesQuerySchema = z.object({
  lat: latitudeQuerySchema,
  lng: longitudeQuerySchema,
});
export type Coordinates = z.output<typeof coordinatesQuerySchema>;

export const placeSchema = z
  .object({
    placeId: z.string().describe('The GeoNames id'),
    name: z.string(),
    label: z.string().describe('The town, its region and its country'),
    lat: z.number(),
    lng: z.number(),
    timeZone: z.string(),
  })
  .meta({ id: 'Place', description: 'A town. Data from GeoNames (geonames.org), CC BY 4.0.' });
export type Place = z.output<typeof placeSchema>;
