import { z } from 'zod';
import {
  createTextSchema,
  emailSchema,
  idSchema,
  latitudeSchema,
  longitudeSchema,
  timestampSchema,
} from '../http/field-schemas.js';
import { normalizeSocialLink, SOCIAL_PLATFORMS } from './social-links.js';

const MAX_SOCIAL_LINK_COUNT = 6;
const MAX_STYLE_COUNT = 12;
const MAX_YEARS_EXPERIENCE = 70;

const socialPlatformSchema = z.enum(SOCIAL_PLATFORMS);

export const socialLinkSchema = z
  .object({ platform: socialPlatformSchema, url: z.string() })
  .meta({ id: 'SocialLink' });

const socialLinkInputSchema = z
  .object({ platform: socialPlatformSchema, url: createTextSchema(1, 300) })
  .transform(({ platform, url }, context) => {
    const result = normalizeSocialLink(platform, url);
    if ('url' in result) return { platform, url: result.url };
    context.addIssue({ code: 'custom', path: ['url'], message: result.errorCode });
    return z.NEVER;
  });

/** What any user may see of another. */
export const userSummarySchema = z
  .object({
    id: idSchema,
    displayName: z.string(),
    photoUrl: z.string().nullable().describe('A path on this server'),
  })
  .meta({ id: 'UserSummary' });
export type UserSummary = z.output<typeof userSummarySchema>;

export const teacherProfileSchema = z
  .object({
    userId: idSchema,
    styles: z.array(z.string()),
    yearsExperience: z.int(),
    stripeAccountId: z.string().nullable(),
    stripeReady: z.boolean(),
    paypalEmail: z.string().nullable(),
    acceptsCash: z.boolean(),
  })
  .meta({ id: 'TeacherProfile' });
export type TeacherProfile = z.output<typeof teacherProfileSchema>;

/** The signed-in user's own record. It is never sent to another user. */
export const userSchema = userSummarySchema
  .extend({
    email: z.string(),
    photoId: idSchema.nullable(),
    bio: z.string(),
    homeCity: z.string().nullable(),
    homeLat: z.number().nullable(),
    homeLng: z.number().nullable(),
    isTeacher: z.boolean(),
    isProfileComplete: z.boolean(),
    socialLinks: z.array(socialLinkSchema),
    teacherProfile: teacherProfileSchema,
    createdAt: timestampSchema,
  })
  .meta({ id: 'User' });
export type User = z.output<typeof userSchema>;

export const userChangesSchema = z
  .object({
    displayName: createTextSchema(2, 50),
    photoId: idSchema.nullable(),
    bio: createTextSchema(0, 500),
    homeCity: createTextSchema(1, 200).nullable(),
    homeLat: latitudeSchema.nullable(),
    homeLng: longitudeSchema.nullable(),
    isTeacher: z.boolean(),
    socialLinks: z.array(socialLinkInputSchema).max(MAX_SOCIAL_LINK_COUNT),
  })
  .partial();
export type UserChanges = z.output<typeof userChangesSchema>;

export const teacherProfileChangesSchema = z
  .object({
    styles: z.array(createTextSchema(2, 30)).max(MAX_STYLE_COUNT),
    yearsExperience: z.int().min(0).max(MAX_YEARS_EXPERIENCE),
    paypalEmail: emailSchema.nullable(),
    acceptsCash: z.boolean(),
  })
  .partial();
export type TeacherProfileChanges = z.output<typeof teacherProfileChangesSchema>;
