import type { ReactElement } from 'react';
import { useFieldArray, useFormContext } from 'react-hook-form';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { ChoiceChip } from '../common/ChoiceChip';
import { IconButton } from '../common/IconButton';
import { Column, Row } from '../common/Layout';
import { Section } from '../common/Section';
import { FormTextField } from '../form/FormTextField';
import type { ProfileFormValues } from './profileFormValues';
import { APPEARANCE_BY_PLATFORM, SOCIAL_PLATFORMS } from './socialPlatforms';

export function SocialLinkFields(): ReactElement {
  const { control } = useFormContext<ProfileFormValues>();
  const { fields, append, remove } = useFieldArray({ control, name: 'socialLinks' });
  const unusedPlatforms = SOCIAL_PLATFORMS.filter(
    (platform) => !fields.some((field) => field.platform === platform),
  );

  return (
    <Section title="Social links" note="Optional">
      <Card gap="xl">
        {fields.map(({ id, platform }, index) => {
          const { label, icon } = APPEARANCE_BY_PLATFORM[platform];
          return (
            <FormTextField
              key={id}
              control={control}
              name={`socialLinks.${index}.url`}
              label={label}
              icon={icon}
              placeholder={platform === 'website' ? 'example.com' : '@handle or link'}
              inputMode="url"
              autoCapitalize="none"
              autoCorrect={false}
              trailing={
                <IconButton
                  icon="close"
                  accessibilityLabel={`Remove ${label}`}
                  variant="plain"
                  onPress={() => remove(index)}
                />
              }
            />
          );
        })}
        {unusedPlatforms.length > 0 && (
          <Column gap="sm">
            <AppText variant="label">Add a link</AppText>
            <Row gap="sm" wrap>
              {unusedPlatforms.map((platform) => (
                <ChoiceChip
                  key={platform}
                  {...APPEARANCE_BY_PLATFORM[platform]}
                  onPress={() => append({ platform, url: '' })}
                />
              ))}
            </Row>
          </Column>
        )}
      </Card>
    </Section>
  );
}
