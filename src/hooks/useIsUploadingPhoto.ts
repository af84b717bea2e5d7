import { QueryStatus } from '@reduxjs/toolkit/query';
import { useAppSelector } from '../store/hooks';

/** A form that was saved during an upload would be saved without its photo. */
export function useIsUploadingPhoto(): boolean {
  return useAppSelector((state) =>
    Object.values(state.api.mutations).some(
      (mutation) =>
        mutation?.endpointName === 'uploadPhotoForm' && mutation.status === QueryStatus.pending,
    ),
  );
}
