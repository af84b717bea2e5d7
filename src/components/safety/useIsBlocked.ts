import { useGetBlockStatusQuery } from '../../services/api/generatedApi';

/** Whether the current user blocks `userId`. False until the server has answered. */
export function useIsBlocked(userId: string): boolean {
  return useGetBlockStatusQuery({ userId }).currentData?.isBlocked ?? false;
}
