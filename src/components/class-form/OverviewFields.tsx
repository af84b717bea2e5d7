import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { radii } from '../../theme/metrics';
import { ClassCover } from '../classes/ClassCover';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Column } from '../common/Layout';
import { FormTextField } from '../form/FormTextField';
import { PhotoButtons } from '../form/PhotoButtons';
import { CategoryField } from './CategoryField';
import { MAX_DESCRIPTION_LENGTH, type ClassFormValues } from './classFormSchema';
import { useClassField } from './useClassField';

function CoverField(): ReactElement {
  const { control } = useFormContext<ClassFormValues>();
  const [category, format] = useWatch({ control, name: ['category', 'format'] });
  const { value: photo, onChange } = useClassField('coverPhoto');
  const coverSource = {
    categoryId: category?.id ?? '',
    categoryName: category?.name ?? '',
    format,
    coverPhotoUrl: photo?.url ?? null,
  };
  return (
    <Column gap="sm">
      <ClassCover yogaClass={coverSource} style={styles.cover} />
      <AppText variant="footnote" color="textSecondary" align="center">
        Use your own cover photo
      </AppText>
      <PhotoButtons hasPhoto={photo !== null} onChange={onChange} />
    </Column>
  );
}

export function OverviewFields(): ReactElement {
  const { control } = useFormContext<ClassFormValues>();
  return (
    <Card gap="xl">
      <CoverField />
      <FormTextField control={control} name="title" label="Title" autoCapitalize="words" />
      <CategoryField />
      <FormTextField
        control={control}
        name="description"
        label="Description"
        multiline
        characterLimit={MAX_DESCRIPTION_LENGTH}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ cover: { height: 132, borderRadius: radii.control } });
