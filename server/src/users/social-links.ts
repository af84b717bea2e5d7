import { parseWebUrl } from '../text/parse-web-url.js';

export const SOCIAL_PLATFORMS = ['instagram', 'facebook', 'youtube', 'tiktok', 'website'] as const;
type SocialPlatform = (typeof SOCIAL_PLATFORMS)[number];

interface SocialNetwork {
  handlePrefix: string;
  domains: string[];
}

const NETWORK_BY_PLATFORM: Partial<Record<SocialPlatform, SocialNetwork>> = {
  instagram: { handlePrefix: 'https://instagram.com/', domains: ['instagram.com'] },
  facebook: { handlePrefix: 'https://facebook.com/', domains: ['facebook.com', 'fb.com'] },
  youtube: { handlePrefix: 'https://youtube.com/@', domains: ['youtube.com', 'youtu.be'] },
  tiktok: { handlePrefix: 'https://tiktok.com/@', domains: ['tiktok.com'] },
};

/** Without its `@`, a name with a dot is indistinguishable from a domain, so it is not a handle. */
const HANDLE_PATTERN = /^(@[\p{L}\p{N}_][\p{L}\p{M}\p{N}_.-]*|[\p{L}\p{M}\p{N}_-]+)$/u;

type SocialLinkResult = { url: string } | { errorCode: 'invalid_link' | 'wrong_platform' };

function isNetworkHost(network: SocialNetwork, hostname: string): boolean {
  return network.domains.some((domain) => hostname === domain || hostname.endsWith(`.${domain}`));
}

/** Converts a handle, a bare domain or a full URL to an https URL on the platform's domain. */
export function normalizeSocialLink(platform: SocialPlatform, text: string): SocialLinkResult {
  const network = NETWORK_BY_PLATFORM[platform];
  if (HANDLE_PATTERN.test(text)) {
    if (!network) return { errorCode: 'invalid_link' };
    return { url: new URL(network.handlePrefix + text.replace('@', '')).href };
  }

  const url = parseWebUrl(text);
  if (!url) return { errorCode: 'invalid_link' };
  if (network && !isNetworkHost(network, url.hostname)) return { errorCode: 'wrong_platform' };
  url.protocol = 'https:';
  return { url: url.href };
}
