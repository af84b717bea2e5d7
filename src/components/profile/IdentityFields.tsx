import type { ReactElement } from 'react';
import { useController, useFormContext, useWatch } from 'react-hook-form';
import { useCurrentUser } from '../../contexts/CurrentUserContext';
import { Card } from '../common/Card';
import { Column, Row } from '../common/Layout';
import { UserAvatar } from '../common/UserAvatar';
import { FormTextField } from '../form/FormTextField';
import { PhotoButtons } from '../form/PhotoButtons';
import { PlaceSuggestions } from '../form/PlaceSuggestions';
import { MAX_BIO_LENGTH, type ProfileFormValues } from './profileFormValues';

function PhotoField(): ReactElement {
  const { id } = useCurrentUser();
  const { control } = useFormContext<ProfileFormValues>();
  const displayName = useWatch({ control, name: 'displayName' });
  const { field: photo } = useController({ control, name: 'photo' });
  return (
    <Row gap="lg" justify="center" wrap>
      <UserAvatar user={{ id, displayName, photoUrl: photo.value?.url ?? null }} size={64} />
      <PhotoButtons hasPhoto={photo.value !== null} onChange={photo.onChange} />
    </Row>
  );
}

function HomeCityField(): ReactElement {
  const { control } = useFormContext<ProfileFormValues>();
  const { field: homeCity } = useController({ control, name: 'homeCity' });
  const { field: homePoint } = useController({ control, name: 'homePoint' });

  function setHome(city: string, point: ProfileFormValues['homePoint']): void {
    homePoint.onChange(point);
    homeCity.onChange(city);
  }

  return (
    <Column gap="xs">
      <FormTextField
        control={control}
        name="homeCity"
        label="Home city"
        icon="location-outline"
        autoCorrect={false}
        textContentType="addressCity"
        onChangeText={(text) => setHome(text, null)}
      />
      {homePoint.value === null && (
        <PlaceSuggestions
          text={homeCity.value}
          noMatchHint="Try the nearest larger one."
          onSelect={({ label, lat, lng }) => setHome(label, { lat, lng })}
        />
      )}
    </Column>
  );
}

export function IdentityFields(): ReactElement {
  const { control } = useFormContext<ProfileFormValues>();
  return (
    <Card gap="xl">
      <PhotoField />
      <FormTextField
        control={control}
        name="displayName"
        label="Display name"
        autoComplete="name"
        autoCapitalize="words"
      />
      <FormTextField
        control={control}
        name="bio"
        label="Bio"
        multiline
        characterLimit={MAX_BIO_LENGTH}
      />
      <HomeCityField />
    </Card>
  );
}
