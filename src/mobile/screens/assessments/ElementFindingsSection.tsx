import { BUILDING_ELEMENTS, type BuildingElement } from '@standfast/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { IconTile } from '../../components/IconTile';
import { ListCard } from '../../components/layout/ListCard';
import { Section } from '../../components/layout/Section';
import { WrappingRow } from '../../components/layout/WrappingRow';
import { PhotoGallery } from '../../components/photos/PhotoGallery';
import { Pill } from '../../components/Pill';
import { spacing } from '../../config/theme';
import type { AssessmentEntry } from '../../database/assessments';
import { joinDetails } from '../../locales/formatters';
import { CONDITION_TONES, ELEMENT_ICONS } from './element-styles';

interface ElementFindingsProps {
  assessment: AssessmentEntry;
  assetName: string;
}

function ElementFindingRow({
  assessment,
  assetName,
  element,
}: ElementFindingsProps & { element: BuildingElement }): ReactNode {
  const { t } = useTranslation();
  const name = t(`elements.${element}.label`);
  const finding = assessment.elements.find(entry => entry.element === element);
  const photos = assessment.photos.filter(photo => photo.element === element);
  return (
    <View role="group" aria-label={name} style={styles.row}>
      <WrappingRow style={styles.header}>
        <IconTile icon={ELEMENT_ICONS[element]} />
        <AppText variant="row" style={styles.name}>
          {name}
        </AppText>
        {finding ? (
          <Pill
            tone={CONDITION_TONES[finding.condition]}
            label={t(`conditions.${finding.condition}.label`)}
          />
        ) : (
          <Pill tone="grey" label={t('assessment.elements.notInspected')} />
        )}
      </WrappingRow>
      {finding && finding.note !== '' && (
        <AppText selectable>{finding.note}</AppText>
      )}
      {photos.length > 0 && (
        <PhotoGallery
          title={joinDetails(name, assetName)}
          photos={photos}
          columnCount={3}
        />
      )}
    </View>
  );
}

export function ElementFindingsSection(props: ElementFindingsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Section title={t('assessment.elements.title')}>
      <ListCard>
        {BUILDING_ELEMENTS.map(element => (
          <ElementFindingRow key={element} element={element} {...props} />
        ))}
      </ListCard>
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.sm, paddingVertical: spacing.md },
  header: { gap: spacing.md },
  name: { flexGrow: 1 },
});
