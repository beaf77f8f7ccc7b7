import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import {
  useEffect,
  useRef,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';
import {
  BackHandler,
  Keyboard,
  Platform,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radii, spacing } from '../../config/theme';
import type { Action } from '../Button';
import { TitleRow } from '../layout/TitleRow';
import { TextButton } from '../TextButton';
import { useRegisterOpenSheet } from './SheetProvider';
import type { SheetState } from './useSheetState';

function Backdrop(props: BottomSheetBackdropProps): ReactNode {
  const { t } = useTranslation();
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      accessibilityLabel={t('common.dismiss')}
    />
  );
}

// The library's own background and handle present themselves to screen readers as sliders.

function Background({ style }: BottomSheetBackgroundProps): ReactNode {
  return <View style={[style, styles.background]} />;
}

function Handle(): ReactNode {
  return <View style={styles.handle} />;
}

export interface SheetProps {
  state: SheetState;
  title: string;
  action?: Action;
}

/** `children` render at the app's root, outside the screen's navigation and form contexts. */
export function Sheet({
  state,
  title,
  action,
  children,
}: PropsWithChildren<SheetProps>): ReactNode {
  const { isOpen, closeSheet } = state;
  const insets = useSafeAreaInsets();
  const modalRef = useRef<BottomSheetModal>(null);
  // Dismissing a modal that is not presented prevents it from being presented again.
  const isPresentedRef = useRef(false);
  useRegisterOpenSheet(isOpen);

  useEffect(() => {
    if (isOpen) {
      Keyboard.dismiss();
      isPresentedRef.current = true;
      modalRef.current?.present();
    } else if (isPresentedRef.current) {
      modalRef.current?.dismiss();
    }
  }, [isOpen]);

  useEffect(() => {
    if (!isOpen || Platform.OS !== 'android') {
      return undefined;
    }
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        closeSheet();
        return true;
      },
    );
    return () => subscription.remove();
  }, [isOpen, closeSheet]);

  return (
    <BottomSheetModal
      ref={modalRef}
      // By default, iOS would expose the whole sheet as one element.
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      stackBehavior="push"
      topInset={insets.top + spacing.xl}
      backdropComponent={Backdrop}
      backgroundComponent={Background}
      handleComponent={Handle}
      onChange={index => {
        // The library ignores a dismissal that precedes the opening animation.
        if (index >= 0 && !isOpen) {
          modalRef.current?.close();
        }
      }}
      onDismiss={() => {
        isPresentedRef.current = false;
        closeSheet();
      }}
    >
      <BottomSheetScrollView>
        <View
          role="dialog"
          aria-modal
          aria-label={title}
          onAccessibilityEscape={closeSheet}
          style={[
            styles.content,
            { paddingBottom: insets.bottom + spacing.lg },
          ]}
        >
          <TitleRow variant="title" title={title}>
            {action && <TextButton {...action} />}
          </TitleRow>
          {children}
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

const styles = StyleSheet.create({
  background: {
    borderRadius: radii.lg,
    backgroundColor: colors.card,
    pointerEvents: 'none',
  },
  handle: {
    width: spacing.xxl,
    height: spacing.xs,
    alignSelf: 'center',
    marginVertical: spacing.md,
    borderRadius: radii.full,
    backgroundColor: colors.border,
  },
  content: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
  },
});
