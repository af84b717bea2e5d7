import lookUpTimeZone from '@photostructure/tz-lookup';
import { z } from 'zod';
import { searchTextSchema } from '../http/query-schemas.js';
import { defineRoute } from '../http/route.js';
import { findNearestPlace } from './place-repository.js';
import { coordinatesQuerySchema, placeSchema } from './place-schemas.js';
import { searchPlaces } from './place-service.js';

export const geocodingRoutes = [
  defineRoute({
    method: 'get',
    path: '/places',
    operationId: 'searchPlaces',
    summary: 'Lists the towns that a name, its prefix or a street address may mean',
    query: z.object({ searchText: searchTextSchema }),
    response: z.object({ items: z.array(placeSchema) }).meta({ id: 'PlaceList' }),
    handle: async ({ context, query }) => ({
      items: await searchPlaces(context.pool, query.searchText),
    }),
  }),
  defineRoute({
    method: 'get',
    path: '/places/nearest',
    operationId: 'getNearestPlace',
    summary: 'Returns the town at or near a point, or null when there is none',
    query: coordinatesQuerySchema,
    response: z.object({ place: placeSchema.nullable() }).meta({ id: 'NearestPlace' }),
    handle: async ({ context, query }) => ({ place: await findNearestPlace(context.pool, query) }),
  }),
  defineRoute({
    method: 'get',
    path: '/time-zone',
    operationId: 'getTimeZone',
    summary: 'Returns the IANA time zone of a point; approximate near a border',
    query: coordinatesQuerySchema,
    response: z.object({ timeZone: z.string() }).meta({ id: 'PointTimeZone' }),
    handle: ({ query }) => ({ timeZone: lookUpTimeZone(query.lat, query.lng) }),
  }),
];
