import type { PhotoPicker } from '../../src/types/deviceAdapters';

function selectFile(): Promise<File | undefined> {
  const input = Object.assign(document.createElement('input'), { type: 'file', accept: 'image/*' });
  return new Promise((resolve) => {
    input.onchange = input.oncancel = () => resolve(input.files?.[0]);
    input.click();
  });
}

export const photoPicker: PhotoPicker = {
  async pickPhoto() {
    const file = await selectFile();
    if (!file) return { status: 'cancelled' };
    const formData = new FormData();
    formData.append('photo', file);
    return { status: 'picked', formData };
  },
};
