import { Platform, Share } from 'react-native';
import { linkSharing } from './linkSharing';

const link = { title: 'Golden Hour Hatha', url: 'https://tadasa.example/share/classes/1' };

describe('linkSharing', () => {
  it('passes the URL in the field that the platform reads', async () => {
    const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'dismissedAction' });

    await linkSharing.shareLink(link);

    expect(share.mock.lastCall[0][Platform.OS === 'ios' ? 'url' : 'message']).toBe(link.url);
  });

  it('rejects when the share sheet cannot open', async () => {
    jest.spyOn(Share, 'share').mockRejectedValue(new Error('Failed to open share dialog'));

    await expect(linkSharing.shareLink(link)).rejects.toThrow('Failed to open share dialog');
  });
});
