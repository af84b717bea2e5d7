import { api, type Photo } from './generatedApi';

/** The generated `uploadPhoto` types its multipart body as a plain object. */
export const { useUploadPhotoFormMutation } = api.injectEndpoints({
  endpoints: (build) => ({
    uploadPhotoForm: build.mutation<Photo, FormData>({
      query: (formData) => ({ url: '/photos', method: 'POST', body: formData }),
    }),
  }),
});
