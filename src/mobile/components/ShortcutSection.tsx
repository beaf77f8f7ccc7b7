import type { ReactNode } from 'react';
import { IconTile } from './IconTile';
import { ListCard } from './layout/ListCard';
import { Section } from './layout/Section';
import { ListRow } from './ListRow';
import type { MenuItem } from './sheets/MenuButton';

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
