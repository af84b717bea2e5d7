import * as yup from 'yup';
import type { Photo, UpdateMeApiArg, User } from '../../services/api/generatedApi';
import type { GeoPoint } from '../../types/map';
import { convertToAsciiDigits } from '../../utils/asciiDigits';
import { createGeoPoint } from '../../utils/geoPoint';
import { formatLink } from '../../utils/textFormat';
import { createTextSchema } from '../form/textSchema';
import { SOCIAL_PLATFORMS } from './socialPlatforms';

export const MAX_BIO_LENGTH = 500;

export const profileFormSchema = yup.object({
  photo: yup.mixed<Photo>().defined().nullable(),
  displayName: createTextSchema(2, 50),
  bio: createTextSchema(0, MAX_BIO_LENGTH),
  homePoint: yup.mixed<GeoPoint>().defined().nullable(),
  homeCity: yup
    .string()
    .trim()
    .defined()
    .when('homePoint', {
      is: null,
      then: (schema) => schema.length(0, 'Choose your city from the list'),
    }),
  isTeacher: yup.boolean().defined(),
  styles: yup.array(yup.string().defined()).defined(),
  yearsExperience: yup
    .string()
    .transform(convertToAsciiDigits)
    .trim()
    .defined()
    .when('isTeacher', {
      is: true,
      then: (schema) => schema.matches(/^([0-6]?\d?|70)$/, 'Enter whole years, from 0 to 70'),
    }),
  socialLinks: yup
    .array(
      yup.object({
        platform: yup.string().oneOf(SOCIAL_PLATFORMS).defined(),
        url: yup.string().trim().required('Enter a link, or remove it'),
      }),
    )
    .defined(),
});

export type ProfileFormValues = yup.InferType<typeof profileFormSchema>;

export function createProfileFormValues(user: User): ProfileFormValues {
  const { styles, yearsExperience } = user.teacherProfile;
  return {
    photo: user.photoId && user.photoUrl ? { id: user.photoId, url: user.photoUrl } : null,
    displayName: user.displayName,
    bio: user.bio,
    homeCity: user.homeCity ?? '',
    homePoint: createGeoPoint(user.homeLat, user.homeLng),
    isTeacher: user.isTeacher,
    styles,
    yearsExperience: yearsExperience === 0 ? '' : String(yearsExperience),
    socialLinks: user.socialLinks.map(({ platform, url }) => ({ platform, url: formatLink(url) })),
  };
}

export function createUserChanges(values: ProfileFormValues): UpdateMeApiArg['body'] {
  return {
    photoId: values.photo?.id ?? null,
    displayName: values.displayName,
    bio: values.bio,
    homeCity: values.homeCity || null,
    homeLat: values.homePoint?.lat ?? null,
    homeLng: values.homePoint?.lng ?? null,
    isTeacher: values.isTeacher,
    socialLinks: values.socialLinks,
  };
}
