import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSession } from '../../contexts/SessionContext';
import type { MapViewProps } from '../../device/map-view';
import { EmptyState } from '../EmptyState';
import { ScrollBody } from '../layout/ScrollBody';

/** A map that fills the space between a header and a footer, or `unavailableMessage` in a build without one. */
export function MapPanel({
  unavailableMessage,
  ...mapProps
}: MapViewProps & { unavailableMessage: string }): ReactNode {
  const { t } = useTranslation();
  const { MapView } = useSession().device;
  if (!MapView) {
    return (
      <ScrollBody>
        <EmptyState
          icon="map-marker-off-outline"
          title={t('map.unavailable')}
          message={unavailableMessage}
        />
      </ScrollBody>
    );
  }
  return (
    <View style={styles.panel}>
      <MapView {...mapProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { flex: 1 },
});
