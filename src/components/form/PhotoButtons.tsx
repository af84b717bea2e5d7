import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useAdapters } from '../../contexts/EnvironmentContext';
import type { Photo } from '../../services/api/generatedApi';
import { useUploadPhotoFormMutation } from '../../services/api/photoApi';
import type { PhotoSource } from '../../types/deviceAdapters';
import { LabelButton } from '../common/LabelButton';
import { Column, Row } from '../common/Layout';
import { showErrorToast, showToast } from '../common/Toast';

const SOURCE_BUTTONS = [
  { source: 'camera', label: 'Camera', icon: 'camera-outline' },
  { source: 'library', label: 'Library', icon: 'images-outline' },
] as const;

interface PhotoButtonsProps {
  hasPhoto: boolean;
  onChange: (photo: Photo | null) => void;
}

/** Picks and uploads a photo. The form waits for the upload through `useIsUploadingPhoto`. */
export function PhotoButtons({ hasPhoto, onChange }: PhotoButtonsProps): ReactElement {
  const { photoPicker } = useAdapters();
  const [uploadPhoto, { isLoading }] = useUploadPhotoFormMutation();
  const [selectedSource, setSelectedSource] = useState<PhotoSource>();

  async function pickAndUploadPhoto(source: PhotoSource): Promise<void> {
    setSelectedSource(source);
    const selection = await photoPicker.pickPhoto(source);
    if (selection.status === 'denied') {
      showToast(
        'danger',
        `Tadasa can’t use your ${source}`,
        'Allow access in your phone’s settings.',
      );
    } else if (selection.status === 'failed') {
      showToast('danger', `We couldn’t open your ${source}`);
    } else if (selection.status === 'picked') {
      const result = await uploadPhoto(selection.formData);
      if (result.error) showErrorToast('Your photo wasn’t saved', result.error);
      else onChange(result.data);
    }
  }

  return (
    <Column style={styles.buttons}>
      <Row gap="sm" wrap>
        {SOURCE_BUTTONS.map(({ source, label, icon }) => (
          <LabelButton
            key={source}
            label={label}
            icon={icon}
            variant="tint"
            size="compact"
            grow={1}
            isLoading={isLoading && source === selectedSource}
            isDisabled={isLoading && source !== selectedSource}
            onPress={() => pickAndUploadPhoto(source)}
          />
        ))}
      </Row>
      {hasPhoto && (
        <LabelButton
          label="Remove photo"
          variant="text"
          size="compact"
          onPress={() => onChange(null)}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ buttons: { flexGrow: 1, maxWidth: '100%' } });
