import { skipToken } from '@reduxjs/toolkit/query';
import {
  useGetClassSeriesQuery,
  type ClassDetail,
  type Series,
} from '../../services/api/generatedApi';

/** For the class's teacher. Undefined for a single class, and until the series has loaded. */
export function useClassSeries({ id, seriesId }: ClassDetail): Series | undefined {
  return useGetClassSeriesQuery(seriesId ? { classId: id } : skipToken).currentData;
}
