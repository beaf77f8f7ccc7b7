import { EXPORT_KINDS, type ExportKind } from '@standfast/domain';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { FormField } from '../../components/forms/FormField';
import { Card } from '../../components/layout/Card';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { SyncingScrollBody } from '../../components/layout/SyncingScrollBody';
import { OptionList } from '../../components/selection/OptionList';
import { ConnectionNotice } from '../../components/sync/ConnectionNotice';
import type { IconName } from '../../config/icons';
import { spacing } from '../../config/theme';
import { useAccount } from '../../contexts/AccountContext';
import type {
  ExportFilter,
  ExportSelection,
} from '../../database/export-counts';
import { useEvent } from '../../hooks/account';
import type { ScreenProps } from '../../navigation/routes';
import { ExportEventField } from './ExportEventField';
import { ExportFilters } from './ExportFilters';
import { ExportFooter } from './ExportFooter';

const KIND_ICONS: Record<ExportKind, IconName> = {
  assets: 'office-building-outline',
  assessments: 'clipboard-text-outline',
  tasks: 'clipboard-check-outline',
  lessons: 'lightbulb-on-outline',
};

export function ExportsScreen({ route }: ScreenProps<'Exports'>): ReactNode {
  const { t } = useTranslation();
  const { selectedEvent } = useAccount();
  const [eventId, setEventId] = useState(route.params.eventId);
  const [kind, setKind] = useState<ExportKind>(
    eventId === undefined ? 'assets' : 'assessments',
  );
  const [filtersByKind, setFiltersByKind] = useState<
    Partial<Record<ExportKind, ExportFilter>>
  >({});

  const event = useEvent(eventId ?? selectedEvent?.id);
  const filter = filtersByKind[kind] ?? {};
  const selection: ExportSelection | null =
    kind === 'assets'
      ? { kind, filter }
      : event && { kind, filter, eventId: event.id };

  return (
    <Screen>
      <ScreenHeader
        title={t('exports.title')}
        subtitle={t('exports.subtitle')}
      />
      <SyncingScrollBody contentContainerStyle={styles.body}>
        <ConnectionNotice message={t('exports.needsConnection')} />
        <FormField label={t('exports.kind')}>
          <Card
            role="radiogroup"
            aria-label={t('exports.kind')}
            style={styles.kinds}
          >
            <OptionList
              role="radio"
              options={EXPORT_KINDS.map(value => ({
                value,
                label: t(`exports.kinds.${value}.label`),
                description: t(`exports.kinds.${value}.hint`),
                icon: KIND_ICONS[value],
                tone: value === kind ? 'blue' : 'grey',
              }))}
              selectedValues={[kind]}
              onPress={value => setKind(value)}
            />
          </Card>
        </FormField>
        {kind !== 'assets' && (
          <ExportEventField event={event} onSelect={setEventId} />
        )}
        {selection && (
          <ExportFilters
            kind={kind}
            filter={filter}
            onChange={nextFilter =>
              setFiltersByKind({ ...filtersByKind, [kind]: nextFilter })
            }
          />
        )}
      </SyncingScrollBody>
      <ExportFooter selection={selection} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: { gap: spacing.lg },
  kinds: { paddingVertical: spacing.sm + spacing.xxs },
});
