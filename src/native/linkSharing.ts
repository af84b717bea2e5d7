import { Platform, Share } from 'react-native';
import type { LinkSharing } from '../types/deviceAdapters';

export const linkSharing: LinkSharing = {
  async shareLink({ title, url }) {
    // Android ignores `url`.
    const content = Platform.OS === 'ios' ? { url } : { title, message: url };
    await Share.share(content, { subject: title });
  },
};
