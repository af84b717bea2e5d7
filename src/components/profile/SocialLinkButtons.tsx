import type { ReactElement } from 'react';
import { useOpenUrl } from '../../hooks/useOpenUrl';
import type { SocialLink } from '../../services/api/generatedApi';
import { IconButton } from '../common/IconButton';
import { Row } from '../common/Layout';
import { APPEARANCE_BY_PLATFORM } from './socialPlatforms';

export function SocialLinkButtons({ links }: { links: SocialLink[] }): ReactElement {
  const openUrl = useOpenUrl();
  return (
    <Row gap="sm" wrap style={{ flexShrink: 1 }}>
      {links.map(({ platform, url }, index) => {
        const { icon, label } = APPEARANCE_BY_PLATFORM[platform];
        return (
          <IconButton
            key={index}
            icon={icon}
            accessibilityLabel={`Open ${label}`}
            variant="tint"
            onPress={() => openUrl(url)}
          />
        );
      })}
    </Row>
  );
}
