import { ApiError } from '../http/api-error.js';
import { binarySchema } from '../http/field-schemas.js';
import { definePublicRoute, defineRoute } from '../http/route.js';
import { parsePhotoUpload } from './parse-photo-upload.js';
import { findPhotoBytes } from './photo-repository.js';
import { photoParamsSchema, photoSchema, photoUploadSchema } from './photo-schemas.js';
import { uploadPhoto } from './photo-service.js';

export const photoRoutes = [
  defineRoute({
    method: 'post',
    path: '/photos',
    operationId: 'uploadPhoto',
    summary: 'Stores a photo for use as a profile photo or a class cover',
    bodyParser: { contentType: 'multipart/form-data', middleware: parsePhotoUpload },
    body: photoUploadSchema,
    status: 201,
    response: photoSchema,
    handle: ({ context, userId, body }) => uploadPhoto(context.pool, userId, body.photo),
  }),
  definePublicRoute({
    method: 'get',
    path: '/photos/{photoId}',
    operationId: 'getPhoto',
    summary: 'Returns a photo',
    params: photoParamsSchema,
    response: binarySchema,
    responseContentType: 'image/jpeg',
    async handle({ context, params, response }) {
      const jpegBytes = await findPhotoBytes(context.pool, params.photoId);
      if (!jpegBytes) throw new ApiError('not_found', `Photo ${params.photoId} does not exist`);
      response.set({
        'Cache-Control': 'private, max-age=31536000, immutable',
        'Cross-Origin-Resource-Policy': 'cross-origin',
      });
      return jpegBytes;
    },
  }),
];
