import { baseApi as api } from "./baseApi";
export const addTagTypes = [
  "Me",
  "Classes",
  "Teachers",
  "Notifications",
  "Conversations",
  "Messages",
  "Blocks",
  "Bookings",
  "Categories",
  "Reviews",
] as const;
const injectedRtkApi = api
  .enhanceEndpoints({
    addTagTypes,
  })
  .injectEndpoints({
    endpoints: (build) => ({
      connectSocket: build.query<ConnectSocketApiResponse, ConnectSocketApiArg>(
        {
          query: () => ({ url: `/socket.io/` }),
          providesTags: [],
        },
      ),
      getHealth: build.query<GetHealthApiResponse, GetHealthApiArg>({
        query: () => ({ url: `/health` }),
        providesTags: [],
      }),
      requestSignInCode: build.mutation<
        RequestSignInCodeApiResponse,
        RequestSignInCodeApiArg
      >({
        query: (queryArg) => ({
          url: `/auth/code`,
          method: "POST",
          body: queryArg.body,
        }),
        invalidatesTags: [],
      }),
      verifySignInCode: build.mutation<
        VerifySignInCodeApiResponse,
        VerifySignInCodeApiArg
      >({
        query: (queryArg) => ({
          url: `/auth/verify`,
          method: "POST",
          body: queryArg.body,
        }),
        invalidatesTags: [],
      }),
      signOut: build.mutation<SignOutApiResponse, SignOutApiArg>({
        query: () => ({ url: `/auth/sign-out`, method: "POST" }),
        invalidatesTags: [],
      }),
      getMe: build.query<GetMeApiResponse, GetMeApiArg>({
        query: () => ({ url: `/me` }),
        providesTags: ["Me"],
      }),
      updateMe: build.mutation<UpdateMeApiResponse, UpdateMeApiArg>({
        query: (queryArg) => ({
          url: `/me`,
          method: "PATCH",
          body: queryArg.body,
        }),
        invalidatesTags: ["Me", "Classes", "Teachers"],
      }),
      deleteMe: build.mutation<DeleteMeApiResponse, DeleteMeApiArg>({
        query: () => ({ url: `/me`, method: "DELETE" }),
        invalidatesTags: [],
      }),
      updateTeacherProfile: build.mutation<
        UpdateTeacherProfileApiResponse,
        UpdateTeacherProfileApiArg
      >({
        query: (queryArg) => ({
          url: `/me/teacher-profile`,
          method: "PATCH",
          body: queryArg.body,
        }),
        invalidatesTags: ["Me", "Classes", "Teachers"],
      }),
      uploadPhoto: build.mutation<UploadPhotoApiResponse, UploadPhotoApiArg>({
        query: (queryArg) => ({
          url: `/photos`,
          method: "POST",
          body: queryArg.body,
        }),
        invalidatesTags: [],
      }),
      getPhoto: build.query<GetPhotoApiResponse, GetPhotoApiArg>({
        query: (queryArg) => ({
          url: `/photos/${encodeURIComponent(String(queryArg.photoId))}`,
        }),
        providesTags: [],
      }),
      listNotifications: build.query<
        ListNotificationsApiResponse,
        ListNotificationsApiArg
      >({
        query: (queryArg) => ({
          url: `/me/notifications`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["Notifications"],
      }),
      getUnreadNotificationCount: build.query<
        GetUnreadNotificationCountApiResponse,
        GetUnreadNotificationCountApiArg
      >({
        query: () => ({ url: `/me/notifications/unread-count` }),
        providesTags: ["Notifications"],
      }),
      markAllNotificationsRead: build.mutation<
        MarkAllNotificationsReadApiResponse,
        MarkAllNotificationsReadApiArg
      >({
        query: () => ({ url: `/me/notifications/read`, method: "POST" }),
        invalidatesTags: ["Notifications"],
      }),
      markNotificationRead: build.mutation<
        MarkNotificationReadApiResponse,
        MarkNotificationReadApiArg
      >({
        query: (queryArg) => ({
          url: `/notifications/${encodeURIComponent(String(queryArg.notificationId))}/read`,
          method: "POST",
        }),
        invalidatesTags: ["Notifications"],
      }),
      getNotificationSettings: build.query<
        GetNotificationSettingsApiResponse,
        GetNotificationSettingsApiArg
      >({
        query: () => ({ url: `/me/notification-settings` }),
        providesTags: [],
      }),
      updateNotificationSettings: build.mutation<
        UpdateNotificationSettingsApiResponse,
        UpdateNotificationSettingsApiArg
      >({
        query: (queryArg) => ({
          url: `/me/notification-settings`,
          method: "PATCH",
          body: queryArg.body,
        }),
        invalidatesTags: [],
      }),
      registerDeviceToken: build.mutation<
        RegisterDeviceTokenApiResponse,
        RegisterDeviceTokenApiArg
      >({
        query: (queryArg) => ({
          url: `/me/device-token`,
          method: "PUT",
          body: queryArg.body,
        }),
        invalidatesTags: [],
      }),
      openConversation: build.mutation<
        OpenConversationApiResponse,
        OpenConversationApiArg
      >({
        query: (queryArg) => ({
          url: `/conversations`,
          method: "POST",
          body: queryArg.body,
        }),
        invalidatesTags: ["Conversations"],
      }),
      listConversations: build.query<
        ListConversationsApiResponse,
        ListConversationsApiArg
      >({
        query: (queryArg) => ({
          url: `/me/conversations`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["Conversations"],
      }),
      getUnreadMessageCount: build.query<
        GetUnreadMessageCountApiResponse,
        GetUnreadMessageCountApiArg
      >({
        query: () => ({ url: `/me/conversations/unread-count` }),
        providesTags: ["Conversations"],
      }),
      getConversation: build.query<
        GetConversationApiResponse,
        GetConversationApiArg
      >({
        query: (queryArg) => ({
          url: `/conversations/${encodeURIComponent(String(queryArg.conversationId))}`,
        }),
        providesTags: ["Conversations"],
      }),
      listMessages: build.query<ListMessagesApiResponse, ListMessagesApiArg>({
        query: (queryArg) => ({
          url: `/conversations/${encodeURIComponent(String(queryArg.conversationId))}/messages`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["Messages"],
      }),
      markMessagesRead: build.mutation<
        MarkMessagesReadApiResponse,
        MarkMessagesReadApiArg
      >({
        query: (queryArg) => ({
          url: `/conversations/${encodeURIComponent(String(queryArg.conversationId))}/read`,
          method: "POST",
          body: queryArg.body,
        }),
        invalidatesTags: ["Conversations", "Notifications"],
      }),
      listBlockedUsers: build.query<
        ListBlockedUsersApiResponse,
        ListBlockedUsersApiArg
      >({
        query: (queryArg) => ({
          url: `/me/blocks`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["Blocks"],
      }),
      getBlockStatus: build.query<
        GetBlockStatusApiResponse,
        GetBlockStatusApiArg
      >({
        query: (queryArg) => ({
          url: `/users/${encodeURIComponent(String(queryArg.userId))}/block`,
        }),
        providesTags: ["Blocks"],
      }),
      blockUser: build.mutation<BlockUserApiResponse, BlockUserApiArg>({
        query: (queryArg) => ({
          url: `/users/${encodeURIComponent(String(queryArg.userId))}/block`,
          method: "PUT",
        }),
        invalidatesTags: [
          "Blocks",
          "Conversations",
          "Classes",
          "Teachers",
          "Bookings",
        ],
      }),
      unblockUser: build.mutation<UnblockUserApiResponse, UnblockUserApiArg>({
        query: (queryArg) => ({
          url: `/users/${encodeURIComponent(String(queryArg.userId))}/block`,
          method: "DELETE",
        }),
        invalidatesTags: [
          "Blocks",
          "Conversations",
          "Classes",
          "Teachers",
          "Bookings",
        ],
      }),
      createReport: build.mutation<CreateReportApiResponse, CreateReportApiArg>(
        {
          query: (queryArg) => ({
            url: `/reports`,
            method: "POST",
            body: queryArg.newReport,
          }),
          invalidatesTags: [],
        },
      ),
      searchPlaces: build.query<SearchPlacesApiResponse, SearchPlacesApiArg>({
        query: (queryArg) => ({
          url: `/places`,
          params: {
            searchText: queryArg.searchText,
          },
        }),
        providesTags: [],
      }),
      getNearestPlace: build.query<
        GetNearestPlaceApiResponse,
        GetNearestPlaceApiArg
      >({
        query: (queryArg) => ({
          url: `/places/nearest`,
          params: {
            lat: queryArg.lat,
            lng: queryArg.lng,
          },
        }),
        providesTags: [],
      }),
      getTimeZone: build.query<GetTimeZoneApiResponse, GetTimeZoneApiArg>({
        query: (queryArg) => ({
          url: `/time-zone`,
          params: {
            lat: queryArg.lat,
            lng: queryArg.lng,
          },
        }),
        providesTags: [],
      }),
      listClasses: build.query<ListClassesApiResponse, ListClassesApiArg>({
        query: (queryArg) => ({
          url: `/classes`,
          params: {
            searchText: queryArg.searchText,
            categoryIds: queryArg.categoryIds,
            format: queryArg.format,
            level: queryArg.level,
            following: queryArg.following,
            startsAfter: queryArg.startsAfter,
            startsBefore: queryArg.startsBefore,
            currency: queryArg.currency,
            minPriceMinor: queryArg.minPriceMinor,
            maxPriceMinor: queryArg.maxPriceMinor,
            lat: queryArg.lat,
            lng: queryArg.lng,
            radiusKm: queryArg.radiusKm,
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["Classes"],
      }),
      createClass: build.mutation<CreateClassApiResponse, CreateClassApiArg>({
        query: (queryArg) => ({
          url: `/classes`,
          method: "POST",
          body: queryArg.newClass,
        }),
        invalidatesTags: ["Classes"],
      }),
      getMapMarkers: build.query<GetMapMarkersApiResponse, GetMapMarkersApiArg>(
        {
          query: (queryArg) => ({
            url: `/map/markers`,
            params: {
              searchText: queryArg.searchText,
              categoryIds: queryArg.categoryIds,
              format: queryArg.format,
              level: queryArg.level,
              following: queryArg.following,
              startsAfter: queryArg.startsAfter,
              startsBefore: queryArg.startsBefore,
              currency: queryArg.currency,
              minPriceMinor: queryArg.minPriceMinor,
              maxPriceMinor: queryArg.maxPriceMinor,
              south: queryArg.south,
              west: queryArg.west,
              north: queryArg.north,
              east: queryArg.east,
            },
          }),
          providesTags: ["Classes"],
        },
      ),
      listMapClasses: build.query<
        ListMapClassesApiResponse,
        ListMapClassesApiArg
      >({
        query: (queryArg) => ({
          url: `/map/classes`,
          params: {
            searchText: queryArg.searchText,
            categoryIds: queryArg.categoryIds,
            format: queryArg.format,
            level: queryArg.level,
            following: queryArg.following,
            startsAfter: queryArg.startsAfter,
            startsBefore: queryArg.startsBefore,
            currency: queryArg.currency,
            minPriceMinor: queryArg.minPriceMinor,
            maxPriceMinor: queryArg.maxPriceMinor,
            south: queryArg.south,
            west: queryArg.west,
            north: queryArg.north,
            east: queryArg.east,
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["Classes"],
      }),
      getTeacher: build.query<GetTeacherApiResponse, GetTeacherApiArg>({
        query: (queryArg) => ({
          url: `/teachers/${encodeURIComponent(String(queryArg.teacherId))}`,
        }),
        providesTags: ["Teachers", "Classes"],
      }),
      listTeacherClasses: build.query<
        ListTeacherClassesApiResponse,
        ListTeacherClassesApiArg
      >({
        query: (queryArg) => ({
          url: `/teachers/${encodeURIComponent(String(queryArg.teacherId))}/classes`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["Classes"],
      }),
      listCategories: build.query<
        ListCategoriesApiResponse,
        ListCategoriesApiArg
      >({
        query: () => ({ url: `/categories` }),
        providesTags: ["Categories"],
      }),
      createCategory: build.mutation<
        CreateCategoryApiResponse,
        CreateCategoryApiArg
      >({
        query: (queryArg) => ({
          url: `/categories`,
          method: "POST",
          body: queryArg.body,
        }),
        invalidatesTags: ["Categories"],
      }),
      getClass: build.query<GetClassApiResponse, GetClassApiArg>({
        query: (queryArg) => ({
          url: `/classes/${encodeURIComponent(String(queryArg.classId))}`,
        }),
        providesTags: ["Classes"],
      }),
      updateClass: build.mutation<UpdateClassApiResponse, UpdateClassApiArg>({
        query: (queryArg) => ({
          url: `/classes/${encodeURIComponent(String(queryArg.classId))}`,
          method: "PATCH",
          body: queryArg.classChanges,
        }),
        invalidatesTags: ["Classes", "Teachers"],
      }),
      deleteClass: build.mutation<DeleteClassApiResponse, DeleteClassApiArg>({
        query: (queryArg) => ({
          url: `/classes/${encodeURIComponent(String(queryArg.classId))}`,
          method: "DELETE",
        }),
        invalidatesTags: ["Classes"],
      }),
      publishClass: build.mutation<PublishClassApiResponse, PublishClassApiArg>(
        {
          query: (queryArg) => ({
            url: `/classes/${encodeURIComponent(String(queryArg.classId))}/publish`,
            method: "POST",
          }),
          invalidatesTags: ["Classes", "Teachers"],
        },
      ),
      listMyClasses: build.query<ListMyClassesApiResponse, ListMyClassesApiArg>(
        {
          query: (queryArg) => ({
            url: `/me/classes`,
            params: {
              cursor: queryArg.cursor,
              limit: queryArg.limit,
              tab: queryArg.tab,
            },
          }),
          providesTags: ["Classes"],
        },
      ),
      getMyClassCounts: build.query<
        GetMyClassCountsApiResponse,
        GetMyClassCountsApiArg
      >({
        query: () => ({ url: `/me/class-counts` }),
        providesTags: ["Classes"],
      }),
      listRecentVenues: build.query<
        ListRecentVenuesApiResponse,
        ListRecentVenuesApiArg
      >({
        query: () => ({ url: `/me/venues` }),
        providesTags: ["Classes"],
      }),
      previewSeries: build.query<PreviewSeriesApiResponse, PreviewSeriesApiArg>(
        {
          query: (queryArg) => ({
            url: `/series/preview`,
            params: {
              startsAt: queryArg.startsAt,
              timeZone: queryArg.timeZone,
              weekdays: queryArg.weekdays,
              intervalWeeks: queryArg.intervalWeeks,
              endDate: queryArg.endDate,
            },
          }),
          providesTags: [],
        },
      ),
      publishSeries: build.mutation<
        PublishSeriesApiResponse,
        PublishSeriesApiArg
      >({
        query: (queryArg) => ({
          url: `/classes/${encodeURIComponent(String(queryArg.classId))}/series`,
          method: "POST",
          body: queryArg.newSeries,
        }),
        invalidatesTags: ["Classes", "Teachers"],
      }),
      getClassSeries: build.query<
        GetClassSeriesApiResponse,
        GetClassSeriesApiArg
      >({
        query: (queryArg) => ({
          url: `/classes/${encodeURIComponent(String(queryArg.classId))}/series`,
        }),
        providesTags: ["Classes"],
      }),
      updateFollowingClasses: build.mutation<
        UpdateFollowingClassesApiResponse,
        UpdateFollowingClassesApiArg
      >({
        query: (queryArg) => ({
          url: `/classes/${encodeURIComponent(String(queryArg.classId))}/series`,
          method: "PATCH",
          body: queryArg.classChanges,
        }),
        invalidatesTags: ["Classes", "Teachers"],
      }),
      cancelFollowingClasses: build.mutation<
        CancelFollowingClassesApiResponse,
        CancelFollowingClassesApiArg
      >({
        query: (queryArg) => ({
          url: `/classes/${encodeURIComponent(String(queryArg.classId))}/series/cancel`,
          method: "POST",
          body: queryArg.body,
        }),
        invalidatesTags: ["Bookings", "Classes", "Teachers"],
      }),
      listSeriesClasses: build.query<
        ListSeriesClassesApiResponse,
        ListSeriesClassesApiArg
      >({
        query: (queryArg) => ({
          url: `/series/${encodeURIComponent(String(queryArg.seriesId))}/classes`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["Classes"],
      }),
      previewSeriesExtension: build.query<
        PreviewSeriesExtensionApiResponse,
        PreviewSeriesExtensionApiArg
      >({
        query: (queryArg) => ({
          url: `/series/${encodeURIComponent(String(queryArg.seriesId))}/extension`,
          params: {
            endDate: queryArg.endDate,
          },
        }),
        providesTags: [],
      }),
      extendSeries: build.mutation<ExtendSeriesApiResponse, ExtendSeriesApiArg>(
        {
          query: (queryArg) => ({
            url: `/series/${encodeURIComponent(String(queryArg.seriesId))}/extension`,
            method: "POST",
            body: queryArg.dateSelection,
          }),
          invalidatesTags: ["Classes", "Teachers"],
        },
      ),
      createBooking: build.mutation<
        CreateBookingApiResponse,
        CreateBookingApiArg
      >({
        query: (queryArg) => ({
          url: `/classes/${encodeURIComponent(String(queryArg.classId))}/bookings`,
          method: "POST",
          body: queryArg.body,
        }),
        invalidatesTags: ["Bookings", "Classes"],
      }),
      listEnrollments: build.query<
        ListEnrollmentsApiResponse,
        ListEnrollmentsApiArg
      >({
        query: (queryArg) => ({
          url: `/classes/${encodeURIComponent(String(queryArg.classId))}/bookings`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["Bookings"],
      }),
      getBooking: build.query<GetBookingApiResponse, GetBookingApiArg>({
        query: (queryArg) => ({
          url: `/bookings/${encodeURIComponent(String(queryArg.bookingId))}`,
        }),
        providesTags: ["Bookings"],
      }),
      listMyBookings: build.query<
        ListMyBookingsApiResponse,
        ListMyBookingsApiArg
      >({
        query: (queryArg) => ({
          url: `/me/bookings`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            period: queryArg.period,
          },
        }),
        providesTags: ["Bookings"],
      }),
      cancelBooking: build.mutation<
        CancelBookingApiResponse,
        CancelBookingApiArg
      >({
        query: (queryArg) => ({
          url: `/bookings/${encodeURIComponent(String(queryArg.bookingId))}/cancel`,
          method: "POST",
        }),
        invalidatesTags: ["Bookings", "Classes"],
      }),
      markCashReceived: build.mutation<
        MarkCashReceivedApiResponse,
        MarkCashReceivedApiArg
      >({
        query: (queryArg) => ({
          url: `/bookings/${encodeURIComponent(String(queryArg.bookingId))}/cash-received`,
          method: "POST",
        }),
        invalidatesTags: ["Bookings"],
      }),
      recordAttendance: build.mutation<
        RecordAttendanceApiResponse,
        RecordAttendanceApiArg
      >({
        query: (queryArg) => ({
          url: `/bookings/${encodeURIComponent(String(queryArg.bookingId))}/attendance`,
          method: "PUT",
          body: queryArg.body,
        }),
        invalidatesTags: ["Bookings"],
      }),
      removeEnrollment: build.mutation<
        RemoveEnrollmentApiResponse,
        RemoveEnrollmentApiArg
      >({
        query: (queryArg) => ({
          url: `/bookings/${encodeURIComponent(String(queryArg.bookingId))}/remove`,
          method: "POST",
          body: queryArg.body,
        }),
        invalidatesTags: ["Bookings", "Classes"],
      }),
      cancelClass: build.mutation<CancelClassApiResponse, CancelClassApiArg>({
        query: (queryArg) => ({
          url: `/classes/${encodeURIComponent(String(queryArg.classId))}/cancel`,
          method: "POST",
          body: queryArg.body,
        }),
        invalidatesTags: ["Bookings", "Classes", "Teachers"],
      }),
      joinWaitlist: build.mutation<JoinWaitlistApiResponse, JoinWaitlistApiArg>(
        {
          query: (queryArg) => ({
            url: `/classes/${encodeURIComponent(String(queryArg.classId))}/waitlist`,
            method: "POST",
          }),
          invalidatesTags: ["Classes"],
        },
      ),
      leaveWaitlist: build.mutation<
        LeaveWaitlistApiResponse,
        LeaveWaitlistApiArg
      >({
        query: (queryArg) => ({
          url: `/classes/${encodeURIComponent(String(queryArg.classId))}/waitlist`,
          method: "DELETE",
        }),
        invalidatesTags: ["Classes"],
      }),
      listWaitingStudents: build.query<
        ListWaitingStudentsApiResponse,
        ListWaitingStudentsApiArg
      >({
        query: (queryArg) => ({
          url: `/classes/${encodeURIComponent(String(queryArg.classId))}/waitlist`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["Classes"],
      }),
      listMyWaitlistEntries: build.query<
        ListMyWaitlistEntriesApiResponse,
        ListMyWaitlistEntriesApiArg
      >({
        query: (queryArg) => ({
          url: `/me/waitlist`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["Classes"],
      }),
      listTeacherReviews: build.query<
        ListTeacherReviewsApiResponse,
        ListTeacherReviewsApiArg
      >({
        query: (queryArg) => ({
          url: `/teachers/${encodeURIComponent(String(queryArg.teacherId))}/reviews`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["Reviews"],
      }),
      createReview: build.mutation<CreateReviewApiResponse, CreateReviewApiArg>(
        {
          query: (queryArg) => ({
            url: `/bookings/${encodeURIComponent(String(queryArg.bookingId))}/reviews`,
            method: "POST",
            body: queryArg.body,
          }),
          invalidatesTags: ["Reviews", "Bookings", "Classes"],
        },
      ),
      updateReview: build.mutation<UpdateReviewApiResponse, UpdateReviewApiArg>(
        {
          query: (queryArg) => ({
            url: `/reviews/${encodeURIComponent(String(queryArg.reviewId))}`,
            method: "PATCH",
            body: queryArg.body,
          }),
          invalidatesTags: ["Reviews", "Bookings", "Classes"],
        },
      ),
      deleteReview: build.mutation<DeleteReviewApiResponse, DeleteReviewApiArg>(
        {
          query: (queryArg) => ({
            url: `/reviews/${encodeURIComponent(String(queryArg.reviewId))}`,
            method: "DELETE",
          }),
          invalidatesTags: ["Reviews", "Bookings", "Classes"],
        },
      ),
      saveReviewReply: build.mutation<
        SaveReviewReplyApiResponse,
        SaveReviewReplyApiArg
      >({
        query: (queryArg) => ({
          url: `/reviews/${encodeURIComponent(String(queryArg.reviewId))}/reply`,
          method: "PUT",
          body: queryArg.body,
        }),
        invalidatesTags: ["Reviews"],
      }),
      deleteReviewReply: build.mutation<
        DeleteReviewReplyApiResponse,
        DeleteReviewReplyApiArg
      >({
        query: (queryArg) => ({
          url: `/reviews/${encodeURIComponent(String(queryArg.reviewId))}/reply`,
          method: "DELETE",
        }),
        invalidatesTags: ["Reviews"],
      }),
      followTeacher: build.mutation<
        FollowTeacherApiResponse,
        FollowTeacherApiArg
      >({
        query: (queryArg) => ({
          url: `/teachers/${encodeURIComponent(String(queryArg.teacherId))}/follow`,
          method: "PUT",
        }),
        invalidatesTags: ["Teachers", "Classes"],
      }),
      unfollowTeacher: build.mutation<
        UnfollowTeacherApiResponse,
        UnfollowTeacherApiArg
      >({
        query: (queryArg) => ({
          url: `/teachers/${encodeURIComponent(String(queryArg.teacherId))}/follow`,
          method: "DELETE",
        }),
        invalidatesTags: ["Teachers", "Classes"],
      }),
      getPracticeSummary: build.query<
        GetPracticeSummaryApiResponse,
        GetPracticeSummaryApiArg
      >({
        query: (queryArg) => ({
          url: `/me/practice-summary`,
          params: {
            timeZone: queryArg.timeZone,
          },
        }),
        providesTags: ["Bookings"],
      }),
      sendAnnouncement: build.mutation<
        SendAnnouncementApiResponse,
        SendAnnouncementApiArg
      >({
        query: (queryArg) => ({
          url: `/classes/${encodeURIComponent(String(queryArg.classId))}/announcements`,
          method: "POST",
          body: queryArg.newAnnouncement,
        }),
        invalidatesTags: ["Conversations", "Messages"],
      }),
      listEarnings: build.query<ListEarningsApiResponse, ListEarningsApiArg>({
        query: (queryArg) => ({
          url: `/me/earnings`,
          params: {
            firstMonth: queryArg.firstMonth,
            lastMonth: queryArg.lastMonth,
          },
        }),
        providesTags: ["Bookings", "Classes"],
      }),
      getEarningsCsv: build.query<
        GetEarningsCsvApiResponse,
        GetEarningsCsvApiArg
      >({
        query: (queryArg) => ({
          url: `/me/earnings/csv`,
          params: {
            firstMonth: queryArg.firstMonth,
            lastMonth: queryArg.lastMonth,
            decimalSeparator: queryArg.decimalSeparator,
          },
        }),
        providesTags: [],
      }),
      getClassSharePage: build.query<
        GetClassSharePageApiResponse,
        GetClassSharePageApiArg
      >({
        query: (queryArg) => ({
          url: `/share/classes/${encodeURIComponent(String(queryArg.classId))}`,
        }),
        providesTags: [],
      }),
      getTeacherSharePage: build.query<
        GetTeacherSharePageApiResponse,
        GetTeacherSharePageApiArg
      >({
        query: (queryArg) => ({
          url: `/share/teachers/${encodeURIComponent(String(queryArg.teacherId))}`,
        }),
        providesTags: [],
      }),
      getCoverArt: build.query<GetCoverArtApiResponse, GetCoverArtApiArg>({
        query: (queryArg) => ({
          url: `/share/covers/${encodeURIComponent(String(queryArg.name))}`,
        }),
        providesTags: [],
      }),
      openCheckout: build.mutation<OpenCheckoutApiResponse, OpenCheckoutApiArg>(
        {
          query: (queryArg) => ({
            url: `/bookings/${encodeURIComponent(String(queryArg.bookingId))}/checkout`,
            method: "POST",
            body: queryArg.body,
          }),
          invalidatesTags: ["Bookings", "Classes"],
        },
      ),
      markRefundReturned: build.mutation<
        MarkRefundReturnedApiResponse,
        MarkRefundReturnedApiArg
      >({
        query: (queryArg) => ({
          url: `/bookings/${encodeURIComponent(String(queryArg.bookingId))}/refund-returned`,
          method: "POST",
        }),
        invalidatesTags: ["Bookings"],
      }),
      getCheckoutReturnPage: build.query<
        GetCheckoutReturnPageApiResponse,
        GetCheckoutReturnPageApiArg
      >({
        query: (queryArg) => ({
          url: `/payments/${encodeURIComponent(String(queryArg.paymentId))}/return`,
        }),
        providesTags: [],
      }),
      getPayouts: build.query<GetPayoutsApiResponse, GetPayoutsApiArg>({
        query: () => ({ url: `/me/payouts` }),
        providesTags: ["Me"],
      }),
      refreshPayouts: build.mutation<
        RefreshPayoutsApiResponse,
        RefreshPayoutsApiArg
      >({
        query: () => ({ url: `/me/payouts/refresh`, method: "POST" }),
        invalidatesTags: ["Me", "Classes"],
      }),
      createStripeOnboardingLink: build.mutation<
        CreateStripeOnboardingLinkApiResponse,
        CreateStripeOnboardingLinkApiArg
      >({
        query: (queryArg) => ({
          url: `/me/stripe-onboarding`,
          method: "POST",
          body: queryArg.body,
        }),
        invalidatesTags: ["Me"],
      }),
      getOnboardingReturnPage: build.query<
        GetOnboardingReturnPageApiResponse,
        GetOnboardingReturnPageApiArg
      >({
        query: (queryArg) => ({
          url: `/stripe-onboarding/${encodeURIComponent(String(queryArg.accountId))}/return`,
        }),
        providesTags: [],
      }),
      getOnboardingExpiredPage: build.query<
        GetOnboardingExpiredPageApiResponse,
        GetOnboardingExpiredPageApiArg
      >({
        query: () => ({ url: `/stripe-onboarding/expired` }),
        providesTags: [],
      }),
      receiveStripeWebhook: build.mutation<
        ReceiveStripeWebhookApiResponse,
        ReceiveStripeWebhookApiArg
      >({
        query: (queryArg) => ({
          url: `/webhooks/stripe`,
          method: "POST",
          body: queryArg.body,
        }),
        invalidatesTags: [],
      }),
      receivePaypalWebhook: build.mutation<
        ReceivePaypalWebhookApiResponse,
        ReceivePaypalWebhookApiArg
      >({
        query: (queryArg) => ({
          url: `/webhooks/paypal`,
          method: "POST",
          body: queryArg.body,
        }),
        invalidatesTags: [],
      }),
      getDeletionEffects: build.query<
        GetDeletionEffectsApiResponse,
        GetDeletionEffectsApiArg
      >({
        query: () => ({ url: `/me/deletion-effects` }),
        providesTags: ["Bookings", "Classes"],
      }),
      getDeletionPage: build.query<
        GetDeletionPageApiResponse,
        GetDeletionPageApiArg
      >({
        query: () => ({ url: `/account-deletion` }),
        providesTags: [],
      }),
      submitDeletionEmail: build.mutation<
        SubmitDeletionEmailApiResponse,
        SubmitDeletionEmailApiArg
      >({
        query: (queryArg) => ({
          url: `/account-deletion/code`,
          method: "POST",
          body: queryArg.body,
        }),
        invalidatesTags: [],
      }),
      submitDeletionCode: build.mutation<
        SubmitDeletionCodeApiResponse,
        SubmitDeletionCodeApiArg
      >({
        query: (queryArg) => ({
          url: `/account-deletion/confirm`,
          method: "POST",
          body: queryArg.body,
        }),
        invalidatesTags: [],
      }),
      getPrivacyPage: build.query<
        GetPrivacyPageApiResponse,
        GetPrivacyPageApiArg
      >({
        query: () => ({ url: `/privacy` }),
        providesTags: [],
      }),
      getCommunityRulesPage: build.query<
        GetCommunityRulesPageApiResponse,
        GetCommunityRulesPageApiArg
      >({
        query: () => ({ url: `/community-rules` }),
        providesTags: [],
      }),
    }),
    overrideExisting: false,
  });
export { injectedRtkApi as api };
export type ConnectSocketApiResponse = unknown;
export type ConnectSocketApiArg = void;
export type GetHealthApiResponse = /** status 200 Success */ {
  status: "ok";
};
export type GetHealthApiArg = void;
export type RequestSignInCodeApiResponse = unknown;
export type RequestSignInCodeApiArg = {
  body: {
    email: string;
  };
};
export type VerifySignInCodeApiResponse =
  /** status 200 Success */ SignInResult;
export type VerifySignInCodeApiArg = {
  body: {
    email: string;
    code: string;
  };
};
export type SignOutApiResponse = unknown;
export type SignOutApiArg = void;
export type GetMeApiResponse = /** status 200 Success */ User;
export type GetMeApiArg = void;
export type UpdateMeApiResponse = /** status 200 Success */ User;
export type UpdateMeApiArg = {
  body: {
    displayName?: string;
    photoId?: string | null;
    bio?: string;
    homeCity?: string | null;
    homeLat?: number | null;
    homeLng?: number | null;
    isTeacher?: boolean;
    socialLinks?: {
      platform: "instagram" | "facebook" | "youtube" | "tiktok" | "website";
      url: string;
    }[];
  };
};
export type DeleteMeApiResponse = unknown;
export type DeleteMeApiArg = void;
export type UpdateTeacherProfileApiResponse =
  /** status 200 Success */ TeacherProfile;
export type UpdateTeacherProfileApiArg = {
  body: {
    styles?: string[];
    yearsExperience?: number;
    paypalEmail?: string | null;
    acceptsCash?: boolean;
  };
};
export type UploadPhotoApiResponse = /** status 201 Success */ Photo;
export type UploadPhotoApiArg = {
  body: {
    photo: Blob;
  };
};
export type GetPhotoApiResponse = /** status 200 Success */ Blob;
export type GetPhotoApiArg = {
  photoId: string;
};
export type ListNotificationsApiResponse =
  /** status 200 Success */ NotificationPage;
export type ListNotificationsApiArg = {
  cursor?: string;
  limit?: number;
};
export type GetUnreadNotificationCountApiResponse =
  /** status 200 Success */ UnreadCount;
export type GetUnreadNotificationCountApiArg = void;
export type MarkAllNotificationsReadApiResponse = unknown;
export type MarkAllNotificationsReadApiArg = void;
export type MarkNotificationReadApiResponse = unknown;
export type MarkNotificationReadApiArg = {
  notificationId: string;
};
export type GetNotificationSettingsApiResponse =
  /** status 200 Success */ NotificationSettings;
export type GetNotificationSettingsApiArg = void;
export type UpdateNotificationSettingsApiResponse =
  /** status 200 Success */ NotificationSettings;
export type UpdateNotificationSettingsApiArg = {
  body: {
    bookings?: boolean;
    payments?: boolean;
    messages?: boolean;
    reminders?: boolean;
    newClasses?: boolean;
  };
};
export type RegisterDeviceTokenApiResponse = unknown;
export type RegisterDeviceTokenApiArg = {
  body: {
    /** Printable ASCII */
    token: string;
    platform: "ios" | "android";
  };
};
export type OpenConversationApiResponse =
  /** status 200 Success */ Conversation;
export type OpenConversationApiArg = {
  body: {
    otherMemberId: string;
    /** A class that one of the two members teaches */
    classId?: string;
  };
};
export type ListConversationsApiResponse =
  /** status 200 Success */ ConversationPage;
export type ListConversationsApiArg = {
  cursor?: string;
  limit?: number;
};
export type GetUnreadMessageCountApiResponse =
  /** status 200 Success */ UnreadCount;
export type GetUnreadMessageCountApiArg = void;
export type GetConversationApiResponse = /** status 200 Success */ Conversation;
export type GetConversationApiArg = {
  conversationId: string;
};
export type ListMessagesApiResponse = /** status 200 Success */ MessagePage;
export type ListMessagesApiArg = {
  conversationId: string;
  cursor?: string;
  limit?: number;
};
export type MarkMessagesReadApiResponse = unknown;
export type MarkMessagesReadApiArg = {
  conversationId: string;
  body: {
    sequenceNumber: number;
  };
};
export type ListBlockedUsersApiResponse =
  /** status 200 Success */ BlockedUserPage;
export type ListBlockedUsersApiArg = {
  cursor?: string;
  limit?: number;
};
export type GetBlockStatusApiResponse = /** status 200 Success */ BlockStatus;
export type GetBlockStatusApiArg = {
  userId: string;
};
export type BlockUserApiResponse = unknown;
export type BlockUserApiArg = {
  userId: string;
};
export type UnblockUserApiResponse = unknown;
export type UnblockUserApiArg = {
  userId: string;
};
export type CreateReportApiResponse = unknown;
export type CreateReportApiArg = {
  newReport: NewReport;
};
export type SearchPlacesApiResponse = /** status 200 Success */ PlaceList;
export type SearchPlacesApiArg = {
  searchText: string;
};
export type GetNearestPlaceApiResponse = /** status 200 Success */ NearestPlace;
export type GetNearestPlaceApiArg = {
  lat: number;
  lng: number;
};
export type GetTimeZoneApiResponse = /** status 200 Success */ PointTimeZone;
export type GetTimeZoneApiArg = {
  lat: number;
  lng: number;
};
export type ListClassesApiResponse = /** status 200 Success */ ClassPage;
export type ListClassesApiArg = {
  searchText?: string;
  categoryIds?: string[];
  format?: "in_person" | "online" | "retreat";
  level?: ClassLevel;
  following?: boolean;
  startsAfter?: string;
  startsBefore?: string;
  currency?: string;
  minPriceMinor?: number;
  maxPriceMinor?: number;
  lat?: number;
  lng?: number;
  radiusKm?: number;
  cursor?: string;
  limit?: number;
};
export type CreateClassApiResponse = /** status 201 Success */ ClassDetail;
export type CreateClassApiArg = {
  newClass: NewClass;
};
export type GetMapMarkersApiResponse = /** status 200 Success */ MapMarkers;
export type GetMapMarkersApiArg = {
  searchText?: string;
  categoryIds?: string[];
  format?: "in_person" | "online" | "retreat";
  level?: ClassLevel;
  following?: boolean;
  startsAfter?: string;
  startsBefore?: string;
  currency?: string;
  minPriceMinor?: number;
  maxPriceMinor?: number;
  south: number;
  /** Greater than east when the area crosses the antimeridian */
  west: number;
  north: number;
  east: number;
};
export type ListMapClassesApiResponse = /** status 200 Success */ ClassPage;
export type ListMapClassesApiArg = {
  searchText?: string;
  categoryIds?: string[];
  format?: "in_person" | "online" | "retreat";
  level?: ClassLevel;
  following?: boolean;
  startsAfter?: string;
  startsBefore?: string;
  currency?: string;
  minPriceMinor?: number;
  maxPriceMinor?: number;
  south: number;
  /** Greater than east when the area crosses the antimeridian */
  west: number;
  north: number;
  east: number;
  cursor?: string;
  limit?: number;
};
export type GetTeacherApiResponse = /** status 200 Success */ Teacher;
export type GetTeacherApiArg = {
  teacherId: string;
};
export type ListTeacherClassesApiResponse = /** status 200 Success */ ClassPage;
export type ListTeacherClassesApiArg = {
  teacherId: string;
  cursor?: string;
  limit?: number;
};
export type ListCategoriesApiResponse = /** status 200 Success */ CategoryList;
export type ListCategoriesApiArg = void;
export type CreateCategoryApiResponse = /** status 201 Success */ Category;
export type CreateCategoryApiArg = {
  body: {
    name: string;
  };
};
export type GetClassApiResponse = /** status 200 Success */ ClassDetail;
export type GetClassApiArg = {
  classId: string;
};
export type UpdateClassApiResponse = /** status 200 Success */ ClassDetail;
export type UpdateClassApiArg = {
  classId: string;
  classChanges: ClassChanges;
};
export type DeleteClassApiResponse = unknown;
export type DeleteClassApiArg = {
  classId: string;
};
export type PublishClassApiResponse = /** status 200 Success */ ClassDetail;
export type PublishClassApiArg = {
  classId: string;
};
export type ListMyClassesApiResponse = /** status 200 Success */ ClassPage;
export type ListMyClassesApiArg = {
  cursor?: string;
  limit?: number;
  tab: "draft" | "published" | "past";
};
export type GetMyClassCountsApiResponse = /** status 200 Success */ ClassCounts;
export type GetMyClassCountsApiArg = void;
export type ListRecentVenuesApiResponse = /** status 200 Success */ VenueList;
export type ListRecentVenuesApiArg = void;
export type PreviewSeriesApiResponse = /** status 200 Success */ OccurrenceList;
export type PreviewSeriesApiArg = {
  startsAt: string;
  timeZone: string;
  weekdays?: number[];
  intervalWeeks: number;
  /** Inclusive, in the series' time zone */
  endDate: string;
};
export type PublishSeriesApiResponse = /** status 201 Success */ ClassDetail;
export type PublishSeriesApiArg = {
  classId: string;
  newSeries: NewSeries;
};
export type GetClassSeriesApiResponse = /** status 200 Success */ Series;
export type GetClassSeriesApiArg = {
  classId: string;
};
export type UpdateFollowingClassesApiResponse =
  /** status 200 Success */ ClassDetail;
export type UpdateFollowingClassesApiArg = {
  classId: string;
  classChanges: ClassChanges;
};
export type CancelFollowingClassesApiResponse =
  /** status 200 Success */ ClassDetail;
export type CancelFollowingClassesApiArg = {
  classId: string;
  body: {
    reason: string;
  };
};
export type ListSeriesClassesApiResponse = /** status 200 Success */ ClassPage;
export type ListSeriesClassesApiArg = {
  seriesId: string;
  cursor?: string;
  limit?: number;
};
export type PreviewSeriesExtensionApiResponse =
  /** status 200 Success */ OccurrenceList;
export type PreviewSeriesExtensionApiArg = {
  seriesId: string;
  /** Inclusive, in the series' time zone */
  endDate: string;
};
export type ExtendSeriesApiResponse = unknown;
export type ExtendSeriesApiArg = {
  seriesId: string;
  dateSelection: DateSelection;
};
export type CreateBookingApiResponse = /** status 201 Success */ Booking;
export type CreateBookingApiArg = {
  classId: string;
  body: {
    /** Ignored for a free class */
    paymentMethod?: PaymentMethod | null;
    /** The price that the student saw */
    expectedPriceMinor?: number;
    expectedCurrency?: string;
  };
};
export type ListEnrollmentsApiResponse =
  /** status 200 Success */ EnrollmentPage;
export type ListEnrollmentsApiArg = {
  classId: string;
  cursor?: string;
  limit?: number;
};
export type GetBookingApiResponse = /** status 200 Success */ Booking;
export type GetBookingApiArg = {
  bookingId: string;
};
export type ListMyBookingsApiResponse = /** status 200 Success */ BookingPage;
export type ListMyBookingsApiArg = {
  cursor?: string;
  limit?: number;
  period?: "upcoming" | "past";
};
export type CancelBookingApiResponse = /** status 200 Success */ Booking;
export type CancelBookingApiArg = {
  bookingId: string;
};
export type MarkCashReceivedApiResponse = /** status 200 Success */ Enrollment;
export type MarkCashReceivedApiArg = {
  bookingId: string;
};
export type RecordAttendanceApiResponse = /** status 200 Success */ Enrollment;
export type RecordAttendanceApiArg = {
  bookingId: string;
  body: {
    /** confirmed clears the record */
    status: "attended" | "no_show" | "confirmed";
  };
};
export type RemoveEnrollmentApiResponse = /** status 200 Success */ Enrollment;
export type RemoveEnrollmentApiArg = {
  bookingId: string;
  body: {
    reason: string;
  };
};
export type CancelClassApiResponse = /** status 200 Success */ ClassDetail;
export type CancelClassApiArg = {
  classId: string;
  body: {
    reason: string;
  };
};
export type JoinWaitlistApiResponse = /** status 201 Success */ WaitlistStatus;
export type JoinWaitlistApiArg = {
  classId: string;
};
export type LeaveWaitlistApiResponse = unknown;
export type LeaveWaitlistApiArg = {
  classId: string;
};
export type ListWaitingStudentsApiResponse =
  /** status 200 Success */ WaitingStudentPage;
export type ListWaitingStudentsApiArg = {
  classId: string;
  cursor?: string;
  limit?: number;
};
export type ListMyWaitlistEntriesApiResponse =
  /** status 200 Success */ WaitlistEntryPage;
export type ListMyWaitlistEntriesApiArg = {
  cursor?: string;
  limit?: number;
};
export type ListTeacherReviewsApiResponse =
  /** status 200 Success */ ReviewPage;
export type ListTeacherReviewsApiArg = {
  teacherId: string;
  cursor?: string;
  limit?: number;
};
export type CreateReviewApiResponse = /** status 201 Success */ Review;
export type CreateReviewApiArg = {
  bookingId: string;
  body: {
    rating: number;
    text?: string;
  };
};
export type UpdateReviewApiResponse = /** status 200 Success */ Review;
export type UpdateReviewApiArg = {
  reviewId: string;
  body: {
    rating?: number;
    text?: string;
  };
};
export type DeleteReviewApiResponse = unknown;
export type DeleteReviewApiArg = {
  reviewId: string;
};
export type SaveReviewReplyApiResponse = /** status 200 Success */ Review;
export type SaveReviewReplyApiArg = {
  reviewId: string;
  body: {
    text: string;
  };
};
export type DeleteReviewReplyApiResponse = /** status 200 Success */ Review;
export type DeleteReviewReplyApiArg = {
  reviewId: string;
};
export type FollowTeacherApiResponse = unknown;
export type FollowTeacherApiArg = {
  teacherId: string;
};
export type UnfollowTeacherApiResponse = unknown;
export type UnfollowTeacherApiArg = {
  teacherId: string;
};
export type GetPracticeSummaryApiResponse =
  /** status 200 Success */ PracticeSummary;
export type GetPracticeSummaryApiArg = {
  /** A week starts on Monday at 00:00 in this zone */
  timeZone: string;
};
export type SendAnnouncementApiResponse =
  /** status 201 Success */ AnnouncementReceipt;
export type SendAnnouncementApiArg = {
  classId: string;
  newAnnouncement: NewAnnouncement;
};
export type ListEarningsApiResponse = /** status 200 Success */ EarningsList;
export type ListEarningsApiArg = {
  /** yyyy-MM */
  firstMonth: string;
  /** yyyy-MM */
  lastMonth: string;
};
export type GetEarningsCsvApiResponse = /** status 200 Success */ string;
export type GetEarningsCsvApiArg = {
  /** yyyy-MM */
  firstMonth: string;
  /** yyyy-MM */
  lastMonth: string;
  /** With a decimal comma, semicolons separate the columns */
  decimalSeparator?: "." | ",";
};
export type GetClassSharePageApiResponse = /** status 200 Success */ string;
export type GetClassSharePageApiArg = {
  classId: string;
};
export type GetTeacherSharePageApiResponse = /** status 200 Success */ string;
export type GetTeacherSharePageApiArg = {
  teacherId: string;
};
export type GetCoverArtApiResponse = /** status 200 Success */ Blob;
export type GetCoverArtApiArg = {
  name:
    | "dunes"
    | "forest"
    | "lotus"
    | "moon"
    | "mountains"
    | "ocean"
    | "stones"
    | "sunrise";
};
export type OpenCheckoutApiResponse = /** status 200 Success */ Checkout;
export type OpenCheckoutApiArg = {
  bookingId: string;
  body: {
    /** Replaces the booking's method */
    paymentMethod?: PaymentMethod;
  };
};
export type MarkRefundReturnedApiResponse =
  /** status 200 Success */ Enrollment;
export type MarkRefundReturnedApiArg = {
  bookingId: string;
};
export type GetCheckoutReturnPageApiResponse = /** status 200 Success */ string;
export type GetCheckoutReturnPageApiArg = {
  paymentId: string;
};
export type GetPayoutsApiResponse = /** status 200 Success */ Payouts;
export type GetPayoutsApiArg = void;
export type RefreshPayoutsApiResponse = /** status 200 Success */ Payouts;
export type RefreshPayoutsApiArg = void;
export type CreateStripeOnboardingLinkApiResponse =
  /** status 200 Success */ OnboardingLink;
export type CreateStripeOnboardingLinkApiArg = {
  body: {
    /** Required the first time. Another country restarts an incomplete onboarding */
    country?: string;
  };
};
export type GetOnboardingReturnPageApiResponse =
  /** status 200 Success */ string;
export type GetOnboardingReturnPageApiArg = {
  accountId: string;
};
export type GetOnboardingExpiredPageApiResponse =
  /** status 200 Success */ string;
export type GetOnboardingExpiredPageApiArg = void;
export type ReceiveStripeWebhookApiResponse = unknown;
export type ReceiveStripeWebhookApiArg = {
  body: Blob;
};
export type ReceivePaypalWebhookApiResponse = unknown;
export type ReceivePaypalWebhookApiArg = {
  body: Blob;
};
export type GetDeletionEffectsApiResponse =
  /** status 200 Success */ DeletionEffects;
export type GetDeletionEffectsApiArg = void;
export type GetDeletionPageApiResponse = /** status 200 Success */ string;
export type GetDeletionPageApiArg = void;
export type SubmitDeletionEmailApiResponse = /** status 200 Success */ string;
export type SubmitDeletionEmailApiArg = {
  body: {
    email: string;
  };
};
export type SubmitDeletionCodeApiResponse = /** status 200 Success */ string;
export type SubmitDeletionCodeApiArg = {
  body: {
    email: string;
    code: string;
  };
};
export type GetPrivacyPageApiResponse = /** status 200 Success */ string;
export type GetPrivacyPageApiArg = void;
export type GetCommunityRulesPageApiResponse = /** status 200 Success */ string;
export type GetCommunityRulesPageApiArg = void;
export type OutgoingMessage = {
  tempId: string;
  conversationId: string;
  body: string;
};
export type MessageAcknowledgement = {
  id: string;
  sentAt: string;
};
export type ErrorCode =
  | "validation_failed"
  | "malformed_request"
  | "unauthenticated"
  | "forbidden"
  | "not_found"
  | "payload_too_large"
  | "rate_limited"
  | "internal_error"
  | "code_invalid"
  | "mail_unavailable"
  | "account_suspended"
  | "blocked"
  | "photo_invalid"
  | "photo_too_large"
  | "teacher_required"
  | "class_not_draft"
  | "class_cancelled"
  | "class_ended"
  | "own_class"
  | "class_started"
  | "class_full"
  | "class_not_full"
  | "already_booked"
  | "price_changed"
  | "payment_method_unavailable"
  | "cancellation_deadline_passed"
  | "attendance_not_open"
  | "booking_state_conflict"
  | "review_not_allowed"
  | "already_reviewed"
  | "booking_expired"
  | "payment_failed"
  | "provider_unavailable"
  | "webhook_signature_invalid";
export type FieldErrorCode =
  | "required"
  | "invalid"
  | "too_short"
  | "too_long"
  | "too_small"
  | "too_large"
  | "invalid_email"
  | "invalid_link"
  | "wrong_platform"
  | "has_upcoming_classes"
  | "in_past"
  | "location_required"
  | "https_required"
  | "price_locked"
  | "below_enrolled_count"
  | "within_cancellation_cutoff"
  | "series_empty"
  | "series_too_long"
  | "time_skipped"
  | "payment_method_required"
  | "card_not_set_up"
  | "paypal_not_set_up"
  | "cash_not_set_up"
  | "card_currency_unsupported"
  | "paypal_currency_unsupported"
  | "card_amount_unsupported"
  | "paypal_amount_unsupported"
  | "country_unsupported";
export type ErrorResponse = {
  code: ErrorCode;
  message: string;
  fieldErrors?: {
    [key: string]: FieldErrorCode;
  };
  /** The date in a series that fieldErrors refer to */
  blockingDate?: string;
};
export type Message = {
  id: string;
  conversationId: string;
  /** Rises by one with each message of the conversation */
  sequenceNumber: number;
  senderId: string;
  tempId: string;
  body: string;
  sentAt: string;
  readAt: string | null;
};
export type ReadReceipt = {
  conversationId: string;
  readerId: string;
  /** The reader has read every message up to this one */
  sequenceNumber: number;
  readAt: string;
};
export type NotificationType =
  | "booking_new"
  | "booking_cancelled"
  | "class_changed"
  | "class_cancelled"
  | "payment_received"
  | "payment_failed"
  | "refund_required"
  | "message"
  | "reminder"
  | "waitlist_offer"
  | "waitlist_changed"
  | "class_published";
export type UserSummary = {
  id: string;
  displayName: string;
  /** A path on this server */
  photoUrl: string | null;
};
export type NotificationClass = {
  id: string;
  title: string;
  teacher: UserSummary;
  startsAt: string;
  timeZone: string;
};
export type PaymentMethod = "card" | "paypal" | "cash";
export type NotificationBooking = {
  id: string;
  student: UserSummary;
  paymentMethod: PaymentMethod | null;
  refundStatus:
    ("refund_pending" | "manual_refund_required" | "refunded") | null;
  cancelReason: string | null;
  amountMinor: number;
  currency: string;
};
export type Notification = {
  id: string;
  userId: string;
  type: NotificationType;
  /** The conversation for message; the class for reminder, class_* and waitlist_*; otherwise the booking */
  refId: string;
  read: boolean;
  createdAt: string;
  details: {
    cancellationCause?:
      "student" | "teacher" | "payment_expired" | "late_payment" | "refund";
    changes?: ("time" | "location" | "meeting_link" | "other")[];
    /** How many classes were published, changed or cancelled together */
    classCount?: number;
    hoursBeforeStart?: number;
    offerExpiresAt?: string;
    waitlistChange?: "offer_expired" | "offer_withdrawn" | "class_cancelled";
  };
  class: NotificationClass | null;
  booking: NotificationBooking | null;
  message: {
    sender: UserSummary;
    body: string;
  } | null;
};
export type SignInResult = {
  token: string;
  isNew: boolean;
};
export type SocialLink = {
  platform: "instagram" | "facebook" | "youtube" | "tiktok" | "website";
  url: string;
};
export type TeacherProfile = {
  userId: string;
  styles: string[];
  yearsExperience: number;
  stripeAccountId: string | null;
  stripeReady: boolean;
  paypalEmail: string | null;
  acceptsCash: boolean;
};
export type User = {
  id: string;
  displayName: string;
  /** A path on this server */
  photoUrl: string | null;
  email: string;
  photoId: string | null;
  bio: string;
  homeCity: string | null;
  homeLat: number | null;
  homeLng: number | null;
  isTeacher: boolean;
  isProfileComplete: boolean;
  socialLinks: SocialLink[];
  teacherProfile: TeacherProfile;
  createdAt: string;
};
export type Photo = {
  id: string;
  /** A path on this server */
  url: string;
};
export type NotificationPage = {
  items: Notification[];
  nextCursor: string | null;
};
export type UnreadCount = {
  unreadCount: number;
};
export type NotificationSettings = {
  bookings: boolean;
  payments: boolean;
  messages: boolean;
  reminders: boolean;
  newClasses: boolean;
};
export type TeacherRating = {
  average: number;
  count: number;
};
export type ClassSummary = {
  id: string;
  teacherId: string;
  teacher: UserSummary;
  teacherRating: TeacherRating | null;
  title: string;
  categoryId: string;
  categoryName: string;
  coverPhotoUrl: string | null;
  format: "in_person" | "online" | "retreat";
  startsAt: string;
  timeZone: string;
  durationMin: number;
  capacity: number;
  enrolledCount: number;
  /** Seats that are neither booked nor offered. Class lists and details add a seat that is offered to the caller */
  freeSeatCount: number;
  priceMinor: number;
  currency: string;
  address: string | null;
  city: string | null;
  lat: number | null;
  lng: number | null;
  status: "draft" | "published" | "cancelled" | "completed";
};
export type Conversation = {
  id: string;
  memberIds: string[];
  otherMember: UserSummary;
  /** Null when the other member does not teach */
  otherMemberTeacherProfile: {
    homeCity: string | null;
  } | null;
  /** False after a block, a suspension or a deletion */
  canSendMessage: boolean;
  classId: string | null;
  class: ClassSummary | null;
  lastMessageAt: string | null;
  lastMessage: {
    senderId: string;
    body: string;
  } | null;
  unreadCount: number;
};
export type ConversationPage = {
  items: Conversation[];
  nextCursor: string | null;
};
export type MessagePage = {
  items: Message[];
  nextCursor: string | null;
};
export type BlockedUser = {
  id: string;
  displayName: string;
  /** A path on this server */
  photoUrl: string | null;
  blockedAt: string;
};
export type BlockedUserPage = {
  items: BlockedUser[];
  nextCursor: string | null;
};
export type BlockStatus = {
  /** Whether the caller blocks this user */
  isBlocked: boolean;
};
export type ReportSubjectType =
  "user" | "class" | "message" | "review" | "review_reply";
export type ReportReason =
  "harassment" | "inappropriate" | "spam" | "misleading" | "unsafe" | "other";
export type NewReport = {
  subjectType: ReportSubjectType;
  /** For review_reply, the review's id */
  subjectId: string;
  reason: ReportReason;
  details?: string;
};
export type Place = {
  /** The GeoNames id */
  placeId: string;
  name: string;
  /** The town, its region and its country */
  label: string;
  lat: number;
  lng: number;
  timeZone: string;
};
export type PlaceList = {
  items: Place[];
};
export type NearestPlace = {
  place: Place | null;
};
export type PointTimeZone = {
  timeZone: string;
};
export type ClassPage = {
  items: ClassSummary[];
  nextCursor: string | null;
};
export type ClassLevel =
  "all_levels" | "beginner" | "intermediate" | "advanced";
export type BookingRefusal =
  | "own_class"
  | "class_cancelled"
  | "already_booked"
  | "class_ended"
  | "class_started"
  | "class_full"
  | "payment_method_unavailable"
  | "blocked";
export type BookingStatus =
  "pending_payment" | "confirmed" | "cancelled" | "attended" | "no_show";
export type PaymentStatus =
  | "unpaid"
  | "pay_at_class"
  | "paid"
  | "failed"
  | "refund_pending"
  | "manual_refund_required"
  | "refunded";
export type BookingSummary = {
  id: string;
  status: BookingStatus;
  /** Null for a free class */
  paymentMethod: PaymentMethod | null;
  paymentStatus: PaymentStatus;
  createdAt: string;
  /** Set while status is pending_payment */
  paymentDeadline: string | null;
  /** Whether the student can cancel now */
  canCancel: boolean;
};
export type WaitlistStatus = {
  /** 1 is offered the next free seat. 0 while holding an offer */
  position: number;
  /** Set while a seat is reserved */
  offerExpiresAt: string | null;
};
export type ClassDetail = {
  id: string;
  teacherId: string;
  teacher: UserSummary;
  teacherRating: TeacherRating | null;
  title: string;
  categoryId: string;
  categoryName: string;
  coverPhotoUrl: string | null;
  format: "in_person" | "online" | "retreat";
  startsAt: string;
  timeZone: string;
  durationMin: number;
  capacity: number;
  enrolledCount: number;
  /** Seats that are neither booked nor offered. Class lists and details add a seat that is offered to the caller */
  freeSeatCount: number;
  priceMinor: number;
  currency: string;
  address: string | null;
  city: string | null;
  lat: number | null;
  lng: number | null;
  status: "draft" | "published" | "cancelled" | "completed";
  description: string;
  level: ClassLevel | null;
  language: string;
  whatToBring: string;
  seriesId: string | null;
  coverPhotoId: string | null;
  placeId: string | null;
  /** For the teacher and confirmed students only */
  meetingUrl: string | null;
  teacherYearsExperience: number;
  /** The methods that the teacher selected */
  paymentMethods: PaymentMethod[];
  /** The selected methods that work now. Empty for a free class */
  availablePaymentMethods: PaymentMethod[];
  /** The caller's last method if it is available, else the first available one */
  defaultPaymentMethod: PaymentMethod | null;
  cancelReason: string | null;
  cancellationDeadline: string;
  isPastCancellationDeadline: boolean;
  isPriceLocked: boolean;
  canEdit: boolean;
  /** Whether the caller can cancel the whole class */
  canCancel: boolean;
  canBook: boolean;
  /** Null when canBook is true */
  bookingRefusal: BookingRefusal | null;
  /** The caller's active booking */
  myBooking: BookingSummary | null;
  myWaitlistStatus: WaitlistStatus | null;
  revision: number;
  updatedAt: string;
};
export type NewClass = {
  title: string;
  description?: string;
  level?: ClassLevel | null;
  language?: string;
  whatToBring?: string;
  categoryId: string;
  coverPhotoId?: string | null;
  format: "in_person" | "online" | "retreat";
  startsAt: string;
  timeZone: string;
  durationMin: number;
  capacity: number;
  priceMinor: number;
  currency: string;
  paymentMethods?: PaymentMethod[];
  address?: string | null;
  lat?: number | null;
  lng?: number | null;
  placeId?: string | null;
  meetingUrl?: string | null;
};
export type Bounds = {
  south: number;
  west: number;
  north: number;
  east: number;
};
export type MapPin = {
  lat: number;
  lng: number;
  classCount: number;
  bounds: Bounds;
  priceMinor: number;
  currency: string;
};
export type MapCluster = {
  lat: number;
  lng: number;
  classCount: number;
  bounds: Bounds;
};
export type MapMarkers = {
  pins: MapPin[];
  clusters: MapCluster[];
  /** The number of classes in pins and clusters */
  totalCount: number;
  /** The markers cover only the soonest matches */
  isPartial: boolean;
};
export type Teacher = {
  id: string;
  displayName: string;
  /** A path on this server */
  photoUrl: string | null;
  bio: string;
  homeCity: string | null;
  socialLinks: SocialLink[];
  styles: string[];
  yearsExperience: number;
  rating: TeacherRating | null;
  /** Whether the caller follows the teacher */
  isFollowed: boolean;
  upcomingClassCount: number;
  /** Completed classes */
  classesTaughtCount: number;
  /** Their distinct confirmed or attended students */
  studentsServedCount: number;
};
export type Category = {
  id: string;
  name: string;
  isGlobal: boolean;
};
export type CategoryList = {
  items: Category[];
};
export type ClassChanges = {
  title?: string;
  description?: string;
  level?: ClassLevel | null;
  language?: string;
  whatToBring?: string;
  categoryId?: string;
  coverPhotoId?: string | null;
  format?: "in_person" | "online" | "retreat";
  startsAt?: string;
  timeZone?: string;
  durationMin?: number;
  capacity?: number;
  priceMinor?: number;
  currency?: string;
  paymentMethods?: PaymentMethod[];
  address?: string | null;
  lat?: number | null;
  lng?: number | null;
  placeId?: string | null;
  meetingUrl?: string | null;
};
export type ClassCounts = {
  draft: number;
  published: number;
  past: number;
};
export type Venue = {
  address: string;
  lat: number;
  lng: number;
  placeId: string | null;
  timeZone: string;
};
export type VenueList = {
  items: Venue[];
};
export type Occurrence = {
  date: string;
  /** Null when a clock change skips the start time. That date gets no class */
  startsAt: string | null;
};
export type OccurrenceList = {
  items: Occurrence[];
};
export type NewSeries = {
  /** Inclusive, in the series' time zone */
  endDate: string;
  /** Dates removed from the preview */
  excludedDates?: string[];
  weekdays: number[];
  intervalWeeks: number;
};
export type Series = {
  id: string;
  weekdays: number[];
  intervalWeeks: number;
  /** Inclusive, in the series' time zone */
  endDate: string;
  /** The published classes from this one on */
  followingClassCount: number;
  /** Their active bookings */
  followingBookingCount: number;
  /** False once every class is cancelled */
  canExtend: boolean;
};
export type DateSelection = {
  /** Inclusive, in the series' time zone */
  endDate: string;
  /** Dates removed from the preview */
  excludedDates?: string[];
};
export type CancellationCause =
  | "student"
  | "teacher"
  | "class_cancelled"
  | "expired"
  | "payment_failed"
  | "refunded";
export type ReviewSummary = {
  id: string;
  rating: number;
  text: string;
  /** Written by the teacher */
  reply: string | null;
};
export type Booking = {
  id: string;
  status: BookingStatus;
  /** Null for a free class */
  paymentMethod: PaymentMethod | null;
  paymentStatus: PaymentStatus;
  createdAt: string;
  classId: string;
  studentId: string;
  amountMinor: number;
  currency: string;
  refundedAmountMinor: number;
  /** What the teacher owes the student outside the app */
  refundDueMinor: number;
  cancellationCause: CancellationCause | null;
  /** Written by the teacher */
  cancelReason: string | null;
  /** Set while status is pending_payment */
  paymentDeadline: string | null;
  /** Whether the student can cancel now */
  canCancel: boolean;
  review: ReviewSummary | null;
  /** Whether the student can add a review now */
  canReview: boolean;
  /** False when the teacher no longer teaches */
  canBookAgain: boolean;
  /** The same class if it has not started, else the next date of its series */
  nextClassId: string | null;
  class: ClassSummary;
  classRevision: number;
  /** Set once the booking is confirmed */
  meetingUrl: string | null;
  cancellationDeadline: string;
};
export type Enrollment = {
  id: string;
  status: BookingStatus;
  /** Null for a free class */
  paymentMethod: PaymentMethod | null;
  paymentStatus: PaymentStatus;
  createdAt: string;
  classId: string;
  studentId: string;
  amountMinor: number;
  currency: string;
  refundedAmountMinor: number;
  /** What the teacher owes the student outside the app */
  refundDueMinor: number;
  cancellationCause: CancellationCause | null;
  /** Written by the teacher */
  cancelReason: string | null;
  student: UserSummary;
  /** The student has been to no earlier class of this teacher */
  isFirstTime: boolean;
  canMarkCashReceived: boolean;
  canMarkRefundReturned: boolean;
  canRecordAttendance: boolean;
  canRemove: boolean;
};
export type EnrollmentTotals = {
  enrolledCount: number;
  waitlistCount: number;
  receivedMinor: number;
  stillToPayMinor: number;
};
export type EnrollmentPage = {
  items: Enrollment[];
  nextCursor: string | null;
  totals: EnrollmentTotals;
};
export type BookingPage = {
  items: Booking[];
  nextCursor: string | null;
};
export type WaitingStudent = {
  /** 1 is offered the next free seat. 0 while holding an offer */
  position: number;
  /** Set while a seat is reserved */
  offerExpiresAt: string | null;
  id: string;
  student: UserSummary;
  sequenceNumber: number;
};
export type WaitingStudentPage = {
  items: WaitingStudent[];
  nextCursor: string | null;
};
export type WaitlistEntry = {
  /** 1 is offered the next free seat. 0 while holding an offer */
  position: number;
  /** Set while a seat is reserved */
  offerExpiresAt: string | null;
  id: string;
  class: ClassSummary;
};
export type WaitlistEntryPage = {
  items: WaitlistEntry[];
  nextCursor: string | null;
};
export type Review = {
  id: string;
  rating: number;
  text: string;
  /** Written by the teacher */
  reply: string | null;
  student: UserSummary;
  teacherId: string;
  classTitle: string;
  createdAt: string;
};
export type ReviewPage = {
  items: Review[];
  nextCursor: string | null;
};
export type PracticeSummary = {
  classCount: number;
  totalMinutes: number;
  /** Weeks with a class, up to this week or the last one */
  consecutiveWeekCount: number;
};
export type AnnouncementReceipt = {
  recipientCount: number;
};
export type NewAnnouncement = {
  tempId: string;
  body: string;
};
export type EarningsTotals = {
  /** All money that arrived, before refunds and processor fees */
  receivedMinor: number;
  /** Money that has been returned */
  refundedMinor: number;
  /** Money that has yet to be returned */
  refundDueMinor: number;
  /** The part of refundDueMinor that no provider will return */
  manualRefundDueMinor: number;
  /** receivedMinor - refundedMinor - refundDueMinor */
  netMinor: number;
  cashToCollectMinor: number;
};
export type MonthEarnings = {
  /** yyyy-MM */
  month: string;
  currency: string;
  totals: EarningsTotals;
  methods: {
    paymentMethod: PaymentMethod;
    totals: EarningsTotals;
  }[];
};
export type EarningsList = {
  items: MonthEarnings[];
};
export type Checkout = {
  /** Null when the booking is no longer pending_payment */
  url: string | null;
  booking: Booking;
};
export type Payouts = {
  /** The methods that this server supports */
  offeredMethods: PaymentMethod[];
  /** The offered ones that the caller set up */
  readyMethods: PaymentMethod[];
  stripeStatus: "not_started" | "incomplete" | "ready";
  /** The country of the caller's Stripe account */
  stripeCountry: string | null;
  stripeCountries: {
    code: string;
    name: string;
  }[];
};
export type OnboardingLink = {
  /** Works once, for a few minutes */
  url: string;
};
export type DeletionEffects = {
  /** The caller's upcoming bookings */
  cancelledBookingCount: number;
  /** Of those, the paid ones that are past the cutoff */
  forfeitedBookingCount: number;
  /** The caller's upcoming classes that have students */
  cancelledClassCount: number;
};
export const {
  useConnectSocketQuery,
  useLazyConnectSocketQuery,
  useGetHealthQuery,
  useLazyGetHealthQuery,
  useRequestSignInCodeMutation,
  useVerifySignInCodeMutation,
  useSignOutMutation,
  useGetMeQuery,
  useLazyGetMeQuery,
  useUpdateMeMutation,
  useDeleteMeMutation,
  useUpdateTeacherProfileMutation,
  useUploadPhotoMutation,
  useGetPhotoQuery,
  useLazyGetPhotoQuery,
  useListNotificationsQuery,
  useLazyListNotificationsQuery,
  useGetUnreadNotificationCountQuery,
  useLazyGetUnreadNotificationCountQuery,
  useMarkAllNotificationsReadMutation,
  useMarkNotificationReadMutation,
  useGetNotificationSettingsQuery,
  useLazyGetNotificationSettingsQuery,
  useUpdateNotificationSettingsMutation,
  useRegisterDeviceTokenMutation,
  useOpenConversationMutation,
  useListConversationsQuery,
  useLazyListConversationsQuery,
  useGetUnreadMessageCountQuery,
  useLazyGetUnreadMessageCountQuery,
  useGetConversationQuery,
  useLazyGetConversationQuery,
  useListMessagesQuery,
  useLazyListMessagesQuery,
  useMarkMessagesReadMutation,
  useListBlockedUsersQuery,
  useLazyListBlockedUsersQuery,
  useGetBlockStatusQuery,
  useLazyGetBlockStatusQuery,
  useBlockUserMutation,
  useUnblockUserMutation,
  useCreateReportMutation,
  useSearchPlacesQuery,
  useLazySearchPlacesQuery,
  useGetNearestPlaceQuery,
  useLazyGetNearestPlaceQuery,
  useGetTimeZoneQuery,
  useLazyGetTimeZoneQuery,
  useListClassesQuery,
  useLazyListClassesQuery,
  useCreateClassMutation,
  useGetMapMarkersQuery,
  useLazyGetMapMarkersQuery,
  useListMapClassesQuery,
  useLazyListMapClassesQuery,
  useGetTeacherQuery,
  useLazyGetTeacherQuery,
  useListTeacherClassesQuery,
  useLazyListTeacherClassesQuery,
  useListCategoriesQuery,
  useLazyListCategoriesQuery,
  useCreateCategoryMutation,
  useGetClassQuery,
  useLazyGetClassQuery,
  useUpdateClassMutation,
  useDeleteClassMutation,
  usePublishClassMutation,
  useListMyClassesQuery,
  useLazyListMyClassesQuery,
  useGetMyClassCountsQuery,
  useLazyGetMyClassCountsQuery,
  useListRecentVenuesQuery,
  useLazyListRecentVenuesQuery,
  usePreviewSeriesQuery,
  useLazyPreviewSeriesQuery,
  usePublishSeriesMutation,
  useGetClassSeriesQuery,
  useLazyGetClassSeriesQuery,
  useUpdateFollowingClassesMutation,
  useCancelFollowingClassesMutation,
  useListSeriesClassesQuery,
  useLazyListSeriesClassesQuery,
  usePreviewSeriesExtensionQuery,
  useLazyPreviewSeriesExtensionQuery,
  useExtendSeriesMutation,
  useCreateBookingMutation,
  useListEnrollmentsQuery,
  useLazyListEnrollmentsQuery,
  useGetBookingQuery,
  useLazyGetBookingQuery,
  useListMyBookingsQuery,
  useLazyListMyBookingsQuery,
  useCancelBookingMutation,
  useMarkCashReceivedMutation,
  useRecordAttendanceMutation,
  useRemoveEnrollmentMutation,
  useCancelClassMutation,
  useJoinWaitlistMutation,
  useLeaveWaitlistMutation,
  useListWaitingStudentsQuery,
  useLazyListWaitingStudentsQuery,
  useListMyWaitlistEntriesQuery,
  useLazyListMyWaitlistEntriesQuery,
  useListTeacherReviewsQuery,
  useLazyListTeacherReviewsQuery,
  useCreateReviewMutation,
  useUpdateReviewMutation,
  useDeleteReviewMutation,
  useSaveReviewReplyMutation,
  useDeleteReviewReplyMutation,
  useFollowTeacherMutation,
  useUnfollowTeacherMutation,
  useGetPracticeSummaryQuery,
  useLazyGetPracticeSummaryQuery,
  useSendAnnouncementMutation,
  useListEarningsQuery,
  useLazyListEarningsQuery,
  useGetEarningsCsvQuery,
  useLazyGetEarningsCsvQuery,
  useGetClassSharePageQuery,
  useLazyGetClassSharePageQuery,
  useGetTeacherSharePageQuery,
  useLazyGetTeacherSharePageQuery,
  useGetCoverArtQuery,
  useLazyGetCoverArtQuery,
  useOpenCheckoutMutation,
  useMarkRefundReturnedMutation,
  useGetCheckoutReturnPageQuery,
  useLazyGetCheckoutReturnPageQuery,
  useGetPayoutsQuery,
  useLazyGetPayoutsQuery,
  useRefreshPayoutsMutation,
  useCreateStripeOnboardingLinkMutation,
  useGetOnboardingReturnPageQuery,
  useLazyGetOnboardingReturnPageQuery,
  useGetOnboardingExpiredPageQuery,
  useLazyGetOnboardingExpiredPageQuery,
  useReceiveStripeWebhookMutation,
  useReceivePaypalWebhookMutation,
  useGetDeletionEffectsQuery,
  useLazyGetDeletionEffectsQuery,
  useGetDeletionPageQuery,
  useLazyGetDeletionPageQuery,
  useSubmitDeletionEmailMutation,
  useSubmitDeletionCodeMutation,
  useGetPrivacyPageQuery,
  useLazyGetPrivacyPageQuery,
  useGetCommunityRulesPageQuery,
  useLazyGetCommunityRulesPageQuery,
} = injectedRtkApi;
