import {
  use,
  useEffect,
  useRef,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../config/theme';
import { AppText } from '../AppText';
import { TitleRow } from '../layout/TitleRow';
import { FieldError } from './FieldError';
import { InvalidFieldsContext } from './InvalidFieldsContext';

export interface FormFieldProps {
  label: string;
  /** Shown at the end of the label's line. */
  hint?: string;
  error?: string;
}

export function FormField({
  label,
  hint,
  error,
  children,
}: PropsWithChildren<FormFieldProps>): ReactNode {
  const invalidFields = use(InvalidFieldsContext);
  const viewRef = useRef<View>(null);
  const isInvalid = error !== undefined;

  useEffect(() => {
    const view = viewRef.current;
    if (!isInvalid || !view || !invalidFields) {
      return undefined;
    }
    invalidFields.add(view);
    return () => {
      invalidFields.delete(view);
    };
  }, [isInvalid, invalidFields]);

  return (
    <View ref={viewRef} collapsable={false} style={styles.field}>
      <TitleRow variant="label" title={label}>
        {hint !== undefined && <AppText variant="caption">{hint}</AppText>}
      </TitleRow>
      {children}
      {isInvalid && <FieldError message={error} />}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
});
