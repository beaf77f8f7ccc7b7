import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CallButton } from '../../components/CallButton';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';

export function PhoneRow({
  name,
  phone,
}: {
  name: string;
  phone: string;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <ListRow
      title={t('people.phone')}
      subtitle={phone || t('people.noPhone')}
      leading={<IconTile icon="phone-outline" />}
      trailing={<CallButton name={name} phone={phone} />}
    />
  );
}
