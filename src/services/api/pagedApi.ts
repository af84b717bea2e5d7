import { cursorPaging, type Cursor } from './cursorPaging';
import {
  api,
  type BlockedUserPage,
  type BookingPage,
  type ClassPage,
  type ConversationPage,
  type EnrollmentPage,
  type ListClassesApiArg,
  type ListMapClassesApiArg,
  type ListMyBookingsApiArg,
  type ListMyClassesApiArg,
  type MessagePage,
  type NotificationPage,
  type ReviewPage,
  type WaitingStudentPage,
  type WaitlistEntryPage,
} from './generatedApi';

/** Messages are short, so the default page would barely fill a screen. */
const MESSAGE_PAGE_SIZE = 50;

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
    listMapClassPages: build.infiniteQuery<ClassPage, ListMapClassesApiArg, Cursor>({
      infiniteQueryOptions: cursorPaging,
      query: ({ queryArg, pageParam: cursor }) => ({
        url: '/map/classes',
        params: { ...queryArg, cursor },
      }),
      providesTags: ['Classes'],
    }),
    listTeacherClassPages: build.infiniteQuery<ClassPage, { teacherId: string }, Cursor>({
      infiniteQueryOptions: cursorPaging,
      query: ({ queryArg, pageParam: cursor }) => ({
        url: `/teachers/${encodeURIComponent(queryArg.teacherId)}/classes`,
        params: { cursor },
      }),
      providesTags: ['Classes'],
    }),
    listSeriesClassPages: build.infiniteQuery<ClassPage, { seriesId: string }, Cursor>({
      infiniteQueryOptions: cursorPaging,
      query: ({ queryArg, pageParam: cursor }) => ({
        url: `/series/${encodeURIComponent(queryArg.seriesId)}/classes`,
        params: { cursor },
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
    listMyWaitlistPages: build.infiniteQuery<WaitlistEntryPage, undefined, Cursor>({
      infiniteQueryOptions: cursorPaging,
      query: ({ pageParam: cursor }) => ({ url: '/me/waitlist', params: { cursor } }),
      providesTags: ['Classes'],
    }),
    listWaitingStudentPages: build.infiniteQuery<WaitingStudentPage, { classId: string }, Cursor>({
      infiniteQueryOptions: cursorPaging,
      query: ({ queryArg, pageParam: cursor }) => ({
        url: `/classes/${encodeURIComponent(queryArg.classId)}/waitlist`,
        params: { cursor },
      }),
      providesTags: ['Classes'],
    }),
    listReviewPages: build.infiniteQuery<ReviewPage, { teacherId: string }, Cursor>({
      infiniteQueryOptions: cursorPaging,
      query: ({ queryArg, pageParam: cursor }) => ({
        url: `/teachers/${encodeURIComponent(queryArg.teacherId)}/reviews`,
        params: { cursor },
      }),
      providesTags: ['Reviews'],
    }),
    listConversationPages: build.infiniteQuery<ConversationPage, undefined, Cursor>({
      infiniteQueryOptions: cursorPaging,
      query: ({ pageParam: cursor }) => ({ url: '/me/conversations', params: { cursor } }),
      providesTags: ['Conversations'],
    }),
    listMessagePages: build.infiniteQuery<MessagePage, { conversationId: string }, Cursor>({
      infiniteQueryOptions: cursorPaging,
      query: ({ queryArg, pageParam: cursor }) => ({
        url: `/conversations/${encodeURIComponent(queryArg.conversationId)}/messages`,
        params: { cursor, limit: MESSAGE_PAGE_SIZE },
      }),
      providesTags: ['Messages'],
    }),
    listBlockedUserPages: build.infiniteQuery<BlockedUserPage, undefined, Cursor>({
      infiniteQueryOptions: cursorPaging,
      query: ({ pageParam: cursor }) => ({ url: '/me/blocks', params: { cursor } }),
      providesTags: ['Blocks'],
    }),
    listNotificationPages: build.infiniteQuery<NotificationPage, undefined, Cursor>({
      infiniteQueryOptions: cursorPaging,
      query: ({ pageParam: cursor }) => ({ url: '/me/notifications', params: { cursor } }),
      providesTags: ['Notifications'],
    }),
  }),
});
