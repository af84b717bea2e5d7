import { secondsInDay } from 'date-fns/constants';
import type { Response } from 'express';
import { z } from 'zod';
import { STATUS_BY_ERROR_CODE } from '../http/error-codes.js';
import { binarySchema, idSchema } from '../http/field-schemas.js';
import { definePublicRoute } from '../http/route.js';
import { PAGE_RESPONSE } from '../pages/render-page.js';
import { renderClassPage } from './class-page.js';
import { coverArtNameSchema, readCoverArt } from './cover-art.js';
import { renderNotFoundPage } from './render-share-page.js';
import { renderTeacherPage } from './teacher-page.js';

/** A person follows these links, so a truncated `idText` gets the 404 page instead of a JSON error. */
async function renderPageById(
  response: Response,
  idText: string,
  renderResource: (id: string) => Promise<string | null>,
): Promise<string> {
  const id = idSchema.safeParse(idText).data;
  const page = id === undefined ? null : await renderResource(id);
  if (page !== null) return page;
  response.status(STATUS_BY_ERROR_CODE.not_found);
  return renderNotFoundPage();
}

export const shareRoutes = [
  definePublicRoute({
    method: 'get',
    path: '/share/classes/{classId}',
    operationId: 'getClassSharePage',
    summary: "Returns a class's public page",
    params: z.object({ classId: z.string() }),
    ...PAGE_RESPONSE,
    handle: ({ context, params, response }) =>
      renderPageById(response, params.classId, (id) => renderClassPage(context, id)),
  }),
  definePublicRoute({
    method: 'get',
    path: '/share/teachers/{teacherId}',
    operationId: 'getTeacherSharePage',
    summary: "Returns a teacher's public page",
    params: z.object({ teacherId: z.string() }),
    ...PAGE_RESPONSE,
    handle: ({ context, params, response }) =>
      renderPageById(response, params.teacherId, (id) => renderTeacherPage(context, id)),
  }),
  definePublicRoute({
    method: 'get',
    path: '/share/covers/{name}',
    operationId: 'getCoverArt',
    summary: 'Returns the image that a share page shows when there is no photo',
    params: z.object({ name: coverArtNameSchema }),
    response: binarySchema,
    responseContentType: 'image/jpeg',
    handle({ params, response }) {
      response.set({
        'Cache-Control': `public, max-age=${secondsInDay}`,
        'Cross-Origin-Resource-Policy': 'cross-origin',
      });
      return readCoverArt(params.name);
    },
  }),
];
