import type { Shortcut } from '../../components/ShortcutSection';

export function useRecommendationsShortcut(): Shortcut {
  return false;
}
