import type { NextFunction, Request, Response } from 'express';
import multer from 'multer';
import { ApiError } from '../http/api-error.js';

const MAX_PHOTO_BYTES = 10 * 1024 * 1024;

const parseMultipartBody = multer({
  limits: { fileSize: MAX_PHOTO_BYTES, files: 1, fields: 0 },
}).single('photo');

/** Reads the multipart field `photo` into `request.body.photo`. */
export function parsePhotoUpload(request: Request, response: Response, next: NextFunction): void {
  parseMultipartBody(request, response, (error: unknown) => {
    if (error instanceof multer.MulterError && error.code === 'LIMIT_FILE_SIZE') {
      next(new ApiError('photo_too_large', `photo exceeds ${MAX_PHOTO_BYTES} bytes`));
    } else if (error) {
      next(new ApiError('malformed_request', 'Body must be multipart with one file named photo'));
    } else {
      request.body = { photo: request.file?.buffer };
      next();
    }
  });
}
