import type { SocialLink } from '../../services/api/generatedApi';
import type { IconName } from '../common/Icon';

export const SOCIAL_PLATFORMS = ['instagram', 'facebook', 'youtube', 'tiktok', 'website'] as const;

export const APPEARANCE_BY_PLATFORM: Record<
  SocialLink['platform'],
  { label: string; icon: IconName }
> = {
  instagram: { label: 'Instagram', icon: 'logo-instagram' },
  facebook: { label: 'Facebook', icon: 'logo-facebook' },
  youtube: { label: 'YouTube', icon: 'logo-youtube' },
  tiktok: { label: 'TikTok', icon: 'logo-tiktok' },
  website: { label: 'Website', icon: 'globe-outline' },
};
