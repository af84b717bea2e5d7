import cors from 'cors';

/** The browser preview has another origin than the API. A phone needs no CORS. */
export const previewCors = cors({
  origin: /^http:\/\/(localhost|127\.0\.0\.1):\d+$/,
  maxAge: 3600,
});
