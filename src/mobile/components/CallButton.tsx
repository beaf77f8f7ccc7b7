import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from './IconButton';
import { useStartCall } from './useStartCall';

/** Renders nothing when `phone` is empty. */
export function CallButton({
  name,
  phone,
}: {
  name: string;
  phone: string;
}): ReactNode {
  const { t } = useTranslation();
  const startCall = useStartCall();
  return (
    phone !== '' && (
      <IconButton
        variant="tinted"
        icon="phone"
        label={t('common.call', { name })}
        onPress={() => startCall(phone)}
      />
    )
  );
}
