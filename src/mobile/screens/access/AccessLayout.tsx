import { useRef, type PropsWithChildren, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../../components/AppText';
import { useScrollToFocusedInput } from '../../components/forms/useScrollToFocusedInput';
import { Card } from '../../components/layout/Card';
import { Screen } from '../../components/layout/Screen';
import { colors, spacing } from '../../config/theme';
import { Brand } from './Brand';

const CARD_OVERLAP = 40;
const MAX_HEADER_HEIGHT = 300;

interface AccessLayoutProps {
  title: string;
  /** Shown under the card. */
  secondaryAction?: ReactNode;
}

/** The navy header and white card of the screens that come before the tabs. */
export function AccessLayout({
  title,
  secondaryAction,
  children,
}: PropsWithChildren<AccessLayoutProps>): ReactNode {
  const insets = useSafeAreaInsets();
  const scrollRef = useRef<ScrollView>(null);
  useScrollToFocusedInput(scrollRef);

  return (
    <Screen>
      <View style={[styles.statusBar, { height: insets.top }]} />
      <ScrollView
        ref={scrollRef}
        bounces={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.scrollContent}
      >
        <View style={styles.header}>
          <Brand />
        </View>
        <View
          style={[styles.body, { paddingBottom: insets.bottom + spacing.xl }]}
        >
          <Card style={styles.card}>
            <AppText role="heading" variant="title">
              {title}
            </AppText>
            {children}
          </Card>
          {secondaryAction}
        </View>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  statusBar: { backgroundColor: colors.navy },
  scrollContent: { flexGrow: 1 },
  header: {
    flexGrow: 1,
    maxHeight: MAX_HEADER_HEIGHT,
    justifyContent: 'center',
    paddingTop: spacing.xl,
    paddingBottom: CARD_OVERLAP + spacing.lg,
    backgroundColor: colors.navy,
  },
  body: {
    gap: spacing.lg,
    marginTop: -CARD_OVERLAP,
    paddingHorizontal: spacing.lg,
  },
  card: {
    gap: spacing.lg,
    paddingHorizontal: spacing.lg + spacing.xs,
    paddingVertical: spacing.xl,
  },
});
