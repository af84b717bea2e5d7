import { cursorPaging, type Cursor } from './cursorPaging';
import {
  api,
  type BookingPage,
  type ClassPage,
  type EnrollmentPage,
  type ListClassesApiArg,
  type ListMyBookingsApiArg,
  type ListMyClassesApiArg,
} from './generatedApi';

/** The generator writes no infinite queries, so each paged list is declared here over its types. */
export const pagedApi = api.injectEndpoints({
  endpoints: (build) => ({
    listClassPages: build.infiniteQuery<ClassPage, ListClassesApiArg, Cursor>({
      infiniteQueryOptions: cursorPaging,
      query: ({ queryArg, pageParam: cursor }) => ({
        url: '/classes',
        params: { ...queryArg, cursor },
      }),
      providesTags: ['Classes'],
    }),
    listMyClassPages: build.infiniteQuery<ClassPage, ListMyClassesApiArg, Cursor>({
      infiniteQueryOptions: cursorPaging,
      query: ({ queryArg, pageParam: cursor }) => ({
        url: '/me/classes',
        params: { ...queryArg, cursor },
      }),
      providesTags: ['Classes'],
    }),
    listMyBookingPages: build.infiniteQuery<BookingPage, ListMyBookingsApiArg, Cursor>({
      infiniteQueryOptions: cursorPaging,
      query: ({ queryArg, pageParam: cursor }) => ({
        url: '/me/bookings',
        params: { ...queryArg, cursor },
      }),
      providesTags: ['Bookings'],
    }),
    listEnrollmentPages: build.infiniteQuery<EnrollmentPage, { classId: string }, Cursor>({
      infiniteQueryOptions: cursorPaging,
      query: ({ queryArg, pageParam: cursor }) => ({
        url: `/classes/${encodeURIComponent(queryArg.classId)}/bookings`,
        params: { cursor },
      }),
      providesTags: ['Bookings'],
    }),
  }),
});
