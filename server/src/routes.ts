import { deletionPageRoutes } from './account-deletion/deletion-page-routes.js';
import { deletionRoutes } from './account-deletion/deletion-routes.js';
import { announcementRoutes } from './announcements/announcement-routes.js';
import { authRoutes } from './auth/auth-routes.js';
import { blockRoutes } from './blocks/block-routes.js';
import { bookingRoutes } from './bookings/booking-routes.js';
import { enrollmentRoutes } from './bookings/enrollment-routes.js';
import { chatRoutes } from './chat/chat-routes.js';
import { categoryRoutes } from './classes/category-routes.js';
import { classRoutes } from './classes/class-routes.js';
import { discoveryRoutes } from './discovery/discovery-routes.js';
import { earningsRoutes } from './earnings/earnings-routes.js';
import { followRoutes } from './follows/follow-routes.js';
import { geocodingRoutes } from './geocoding/geocoding-routes.js';
import { healthRoutes } from './http/health-routes.js';
import type { Route } from './http/route.js';
import { reportRoutes } from './moderation/report-routes.js';
import { notificationRoutes } from './notifications/notification-routes.js';
import { policyRoutes } from './pages/policy-routes.js';
import { paymentRoutes } from './payments/payment-routes.js';
import { payoutRoutes } from './payments/payout-routes.js';
import { webhookRoutes } from './payments/webhook-routes.js';
import { photoRoutes } from './photos/photo-routes.js';
import { practiceRoutes } from './practice/practice-routes.js';
import { reviewRoutes } from './reviews/review-routes.js';
import { seriesRoutes } from './series/series-routes.js';
import { shareRoutes } from './share/share-routes.js';
import { userRoutes } from './users/user-routes.js';
import { waitlistRoutes } from './waitlist/waitlist-routes.js';

export const routes: Route[] = [
  ...healthRoutes,
  ...authRoutes,
  ...userRoutes,
  ...photoRoutes,
  ...notificationRoutes,
  ...chatRoutes,
  ...blockRoutes,
  ...reportRoutes,
  ...geocodingRoutes,
  ...discoveryRoutes,
  ...categoryRoutes,
  ...classRoutes,
  ...seriesRoutes,
  ...bookingRoutes,
  ...enrollmentRoutes,
  ...waitlistRoutes,
  ...reviewRoutes,
  ...followRoutes,
  ...practiceRoutes,
  ...announcementRoutes,
  ...earningsRoutes,
  ...shareRoutes,
  ...paymentRoutes,
  ...payoutRoutes,
  ...webhookRoutes,
  ...deletionRoutes,
  ...deletionPageRoutes,
  ...policyRoutes,
];
