import {
  getDistanceMetres,
  isAccuracyPoor,
  isFarFromAsset,
  type AssessmentType,
  type Asset,
} from '@standfast/domain';
import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { TextButton } from '../../components/TextButton';
import { colors, spacing, tones } from '../../config/theme';
import type { CapturedPosition } from '../../database/assessment-drafts';
import type { LocationRequest } from '../../hooks/location';
import { formatDistance } from '../../locales/formatters';
import { ASSESSMENT_FORM_ROUTES } from '../../navigation/assessment-form-routes';
import { useAppNavigation } from '../../navigation/routes';

interface PositionStatusProps {
  asset: Asset;
  assessmentType: AssessmentType;
  position: CapturedPosition | null;
  locationStatus: LocationRequest['status'];
}

function describePosition(
  t: TFunction,
  { asset, position, locationStatus }: PositionStatusProps,
): { text: string; isWarning: boolean } {
  if (position === null) {
    return locationStatus === 'denied' || locationStatus === 'unavailable'
      ? { text: t(`assessment.position.${locationStatus}`), isWarning: true }
      : { text: t('assessment.position.locating'), isWarning: false };
  }
  const { accuracyMetres } = position;
  const accuracy = formatDistance(accuracyMetres ?? 0);
  const warnings = [
    isAccuracyPoor(accuracyMetres) &&
      t('assessment.position.poorAccuracy', { distance: accuracy }),
    isFarFromAsset(position, asset) &&
      t('assessment.position.farFromAsset', {
        distance: formatDistance(getDistanceMetres(position, asset)),
      }),
  ].filter(Boolean);
  if (warnings.length > 0) {
    return { text: warnings.join(' '), isWarning: true };
  }
  return {
    text:
      accuracyMetres === null
        ? t('assessment.position.manual')
        : t('assessment.position.captured', { distance: accuracy }),
    isWarning: false,
  };
}

/** One line above the Save button, so that a warning cannot be scrolled out of view. */
export function PositionStatus(props: PositionStatusProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { asset, assessmentType, position } = props;
  const { text, isWarning } = describePosition(t, props);
  const { lat, lng } = position ?? asset;

  return (
    <View style={styles.row}>
      <Icon
        name={isWarning ? 'alert-outline' : 'crosshairs-gps'}
        color={isWarning ? tones.yellow.onTint : colors.primary}
        size="sm"
      />
      <AppText
        aria-live="polite"
        variant="caption"
        color={isWarning ? tones.yellow.onTint : undefined}
        style={styles.text}
      >
        {text}
      </AppText>
      <TextButton
        label={t(
          position
            ? 'assessment.position.movePin'
            : 'assessment.position.placePin',
        )}
        onPress={() =>
          navigation.navigate('PinPicker', {
            returnTo: ASSESSMENT_FORM_ROUTES[assessmentType],
            initialPosition: { lat, lng },
            assetId: asset.id,
          })
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  text: { flex: 1 },
});
