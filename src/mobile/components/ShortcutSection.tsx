import type { ReactNode } from 'react';
import { ListCard } from './layout/ListCard';
import { Section } from './layout/Section';
import { MenuItemRow, type MenuItem } from './MenuItemRow';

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
        {items.map(item => (
          <MenuItemRow key={item.label} {...item} />
        ))}
      </ListCard>
    </Section>
  );
}
