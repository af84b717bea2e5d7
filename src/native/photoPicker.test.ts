import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { photoPicker } from './photoPicker';

jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));

describe('photoPicker', () => {
  it('puts the selected file in the form field "photo"', async () => {
    const appendField = jest.spyOn(FormData.prototype, 'append');
    launchImageLibrary.mockResolvedValue({ assets: [{ uri: 'file:///cache/1.jpg' }] });

    await photoPicker.pickPhoto('library');

    expect(appendField).toHaveBeenCalledWith('photo', {
      uri: 'file:///cache/1.jpg',
      name: 'photo.jpg',
      type: 'image/jpeg',
    });
  });

  it.each([
    ['cancelled', { didCancel: true }],
    ['denied', { errorCode: 'permission' }],
    ['failed', { errorCode: 'camera_unavailable' }],
  ])('returns %s for the response %j', async (expectedStatus, response) => {
    launchCamera.mockResolvedValue(response);

    expect(await photoPicker.pickPhoto('camera')).toEqual({ status: expectedStatus });
  });
});
