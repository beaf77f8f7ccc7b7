import {
  useEffect,
  useRef,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { StyleSheet, View, type ScrollView } from 'react-native';
import { spacing } from '../../config/theme';
import { Screen } from '../layout/Screen';
import { ScreenFooter } from '../layout/ScreenFooter';
import { ScreenHeader, type ScreenHeaderProps } from '../layout/ScreenHeader';
import { ScrollBody } from '../layout/ScrollBody';
import { InvalidFieldsContext } from './InvalidFieldsContext';
import { useScrollToFocusedInput } from './useScrollToFocusedInput';

function measureTop(view: View, ancestor: View): Promise<number> {
  return new Promise(resolve =>
    view.measureLayout(ancestor, (_left, top) => resolve(top)),
  );
}

interface FormScreenProps extends ScreenHeaderProps {
  /** Each increase scrolls to the first field that has an error. */
  submitCount: number;
  /** A new value also scrolls, because a server error can name a field. */
  saveError?: Error | null;
  footer: ReactNode;
}

export function FormScreen({
  submitCount,
  saveError,
  footer,
  children,
  ...headerProps
}: PropsWithChildren<FormScreenProps>): ReactNode {
  const scrollRef = useRef<ScrollView>(null);
  const fieldsRef = useRef<View>(null);
  const [invalidFields] = useState(() => new Set<View>());
  useScrollToFocusedInput(scrollRef);

  useEffect(() => {
    const container = fieldsRef.current;
    if (container && invalidFields.size > 0) {
      void Promise.all(
        [...invalidFields].map(field => measureTop(field, container)),
      ).then(offsets =>
        scrollRef.current?.scrollTo({ y: Math.min(...offsets) }),
      );
    }
  }, [submitCount, saveError, invalidFields]);

  return (
    <Screen>
      <ScreenHeader exit="close" {...headerProps} />
      <ScrollBody ref={scrollRef}>
        <View ref={fieldsRef} collapsable={false} style={styles.fields}>
          <InvalidFieldsContext value={invalidFields}>
            {children}
          </InvalidFieldsContext>
        </View>
      </ScrollBody>
      <ScreenFooter>{footer}</ScreenFooter>
    </Screen>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.lg },
});
