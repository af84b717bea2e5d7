import { Linking } from 'react-native';
import { urlHandler } from './urlHandler';

describe('urlHandler', () => {
  it('rejects when no app can open the URL', async () => {
    Linking.openURL.mockRejectedValueOnce(new Error('No Activity found'));

    await expect(urlHandler.openUrl('geo:0,0')).rejects.toThrow('No Activity found');
  });

  it('returns the link that launched the app', async () => {
    Linking.getInitialURL.mockResolvedValueOnce('tadasa://payouts');

    expect(await urlHandler.getInitialUrl()).toBe('tadasa://payouts');
  });

  it('reports a link that arrives while the app runs', () => {
    const listener = jest.fn();
    urlHandler.subscribeToUrls(listener);
    const [, emitEvent] = Linking.addEventListener.mock.lastCall;

    emitEvent({ url: 'tadasa://payouts' });

    expect(listener).toHaveBeenCalledWith('tadasa://payouts');
  });
});
