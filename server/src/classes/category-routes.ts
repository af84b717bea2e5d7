import { defineRoute } from '../http/route.js';
import { listCategories } from './category-repository.js';
import { categoryListSchema, categorySchema, newCategorySchema } from './category-schemas.js';
import { createCategory } from './category-service.js';

export const categoryRoutes = [
  defineRoute({
    method: 'get',
    path: '/categories',
    operationId: 'listCategories',
    summary: "Lists up to 50 categories: global ones, the caller's own, then others in use",
    tags: ['Categories'],
    response: categoryListSchema,
    handle: async ({ context, userId }) => ({ items: await listCategories(context.pool, userId) }),
  }),
  defineRoute({
    method: 'post',
    path: '/categories',
    operationId: 'createCategory',
    summary:
      'Adds a category, or returns the one whose name differs only in case, accents or spaces',
    tags: ['Categories'],
    body: newCategorySchema,
    status: 201,
    response: categorySchema,
    handle: ({ context, userId, body }) => createCategory(context.pool, userId, body.name),
  }),
];
