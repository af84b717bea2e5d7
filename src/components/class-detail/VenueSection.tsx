import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAdapters } from '../../contexts/EnvironmentContext';
import type { ClassDetail } from '../../services/api/generatedApi';
import { radii } from '../../theme/metrics';
import { createGeoPoint, createStreetRegion } from '../../utils/geoPoint';
import { AttendButton } from '../classes/AttendButton';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Column, Row } from '../common/Layout';
import { Section } from '../common/Section';
import { VenuePin } from '../map/VenuePin';

export function VenueSection({ yogaClass }: { yogaClass: ClassDetail }): ReactElement | null {
  const { MapView } = useAdapters();
  const { lat, lng, address } = yogaClass;
  const region = useMemo(() => {
    const point = createGeoPoint(lat, lng);
    return point && createStreetRegion(point);
  }, [lat, lng]);
  if (!region) return null;

  const [venueName, ...addressParts] = (address ?? 'Meet at the pin').split(/,\s*/);
  return (
    <Section title="Where">
      <Card>
        <View style={styles.map}>
          <MapView
            region={region}
            isInteractive={false}
            markers={[
              {
                ...region,
                id: 'venue',
                accessibilityLabel: 'Meeting point',
                element: <VenuePin />,
              },
            ]}
          />
        </View>
        <Row gap="md">
          <Column flex={1}>
            <AppText variant="bodyStrong" selectable>
              {venueName}
            </AppText>
            {addressParts.length > 0 && (
              <AppText variant="footnote" color="textSecondary" selectable>
                {addressParts.join(', ')}
              </AppText>
            )}
          </Column>
          <AttendButton yogaClass={yogaClass} />
        </Row>
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  map: { height: 140, borderRadius: radii.control, overflow: 'hidden', pointerEvents: 'none' },
});
