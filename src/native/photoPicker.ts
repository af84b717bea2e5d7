import { launchCamera, launchImageLibrary, type OptionsCommon } from 'react-native-image-picker';
import type { PhotoPicker } from '../types/deviceAdapters';

/** With a maximum size and a quality below 1, iOS re-encodes HEIC, which the server cannot decode. */
const PICKER_OPTIONS: OptionsCommon = {
  mediaType: 'photo',
  maxWidth: 1600,
  maxHeight: 1600,
  quality: 0.8,
  assetRepresentationMode: 'compatible',
};

export const photoPicker: PhotoPicker = {
  async pickPhoto(source) {
    const launchPicker = source === 'camera' ? launchCamera : launchImageLibrary;
    const { didCancel, errorCode, assets } = await launchPicker(PICKER_OPTIONS);
    if (didCancel) return { status: 'cancelled' };
    if (errorCode === 'permission') return { status: 'denied' };

    const uri = assets?.[0]?.uri;
    if (!uri) return { status: 'failed' };
    const formData = new FormData();
    formData.append('photo', { uri, name: 'photo.jpg', type: 'image/jpeg' });
    return { status: 'picked', formData };
  },
};
