import type { ReactNode } from 'react';
import { IconTile } from '../../components/IconTile';
import { ListCard } from '../../components/layout/ListCard';
import { Section } from '../../components/layout/Section';
import { ListRow } from '../../components/ListRow';
import type { MenuItem } from '../../components/sheets/MenuButton';

/** A `false` shortcut does not apply, and is omitted. */
export type Shortcut = MenuItem | false;

/** Renders nothing when no shortcut applies. */
export function ShortcutSection({
  title,
  shortcuts,
}: {
  title: string;
  shortcuts: Shortcut[];
}): ReactNode {
  const items = shortcuts.filter(shortcut => shortcut !== false);
  if (items.length === 0) {
    return null;
  }
  return (
    <Section title={title}>
      <ListCard>
        {items.map(({ label, description, icon, tone, onPress }) => (
          <ListRow
            key={label}
            title={label}
            subtitle={description}
            leading={<IconTile icon={icon} tone={tone} />}
            onPress={onPress}
          />
        ))}
      </ListCard>
    </Section>
  );
}
