import type { LinkSharing } from '../../src/types/deviceAdapters';
import { urlHandler } from './urlHandler';

/** Opens the page that the link's recipient would see. */
export const linkSharing: LinkSharing = { shareLink: ({ url }) => urlHandler.openUrl(url) };
