import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { EventSheet } from '../../components/events/EventSheet';
import { Icon } from '../../components/Icon';
import { useSheetState } from '../../components/sheets/useSheetState';
import { Touchable } from '../../components/Touchable';
import { EVENT_TYPE_ICONS, type IconName } from '../../config/icons';
import { colors, radii, spacing } from '../../config/theme';
import { useAccount } from '../../contexts/AccountContext';
import {
  useHasPermission,
  useSelectEvent,
  useTerritoryCalendar,
} from '../../hooks/account';
import { formatEventStatus } from '../../locales/formatters';
import { useAppNavigation } from '../../navigation/routes';

function PanelContent({
  icon,
  title,
  subtitle,
}: {
  icon: IconName;
  title: string;
  subtitle: string;
}): ReactNode {
  return (
    <>
      <Icon name={icon} color={colors.textOnDark} size="lg" />
      <View style={styles.text}>
        <AppText variant="row" color={colors.textOnDark}>
          {title}
        </AppText>
        <AppText variant="caption" color={colors.textOnDarkSecondary}>
          {subtitle}
        </AppText>
      </View>
    </>
  );
}

export function EventPicker(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { events, selectedEvent } = useAccount();
  const { today } = useTerritoryCalendar();
  const canManageEvents = useHasPermission('manageEvents');
  const selectEvent = useSelectEvent();
  const sheet = useSheetState();

  function openEventForm(): void {
    sheet.closeSheet();
    navigation.navigate('EventForm', {});
  }

  const noActiveEvent = (
    <PanelContent
      icon="calendar-blank-outline"
      title={t('events.noneActive')}
      subtitle={t('home.noActiveEventHint')}
    />
  );

  if (events.length === 0) {
    return canManageEvents ? (
      <Touchable onPress={openEventForm} style={styles.panel}>
        <PanelContent
          icon="calendar-plus"
          title={t('events.createFirst')}
          subtitle={t('home.createFirstEventHint')}
        />
        <Icon name="chevron-right" color={colors.textOnDark} />
      </Touchable>
    ) : (
      <View style={styles.panel}>{noActiveEvent}</View>
    );
  }
  return (
    <>
      <Touchable
        accessibilityHint={t('events.choose')}
        onPress={sheet.openSheet}
        style={styles.panel}
      >
        {selectedEvent ? (
          <PanelContent
            icon={EVENT_TYPE_ICONS[selectedEvent.type]}
            title={selectedEvent.name}
            subtitle={formatEventStatus(t, selectedEvent, today)}
          />
        ) : (
          noActiveEvent
        )}
        <Icon name="chevron-down" color={colors.textOnDark} />
      </Touchable>
      <EventSheet
        state={sheet}
        title={t('events.choose')}
        events={events}
        selectedEventId={selectedEvent?.id}
        onSelect={selectEvent.mutate}
      >
        {canManageEvents && (
          <Button
            variant="secondary"
            icon="plus"
            label={t('events.new')}
            onPress={openEventForm}
          />
        )}
      </EventSheet>
    </>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm + spacing.xxs,
    borderRadius: radii.md,
    backgroundColor: colors.primaryDark,
  },
  text: { flex: 1 },
});
