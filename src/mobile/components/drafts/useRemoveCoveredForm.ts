import {
  StackActions,
  useNavigation,
  useRoute,
} from '@react-navigation/native';
import { useEffect } from 'react';

/**
 * Removes this screen from the stack when a form above it submits or discards the same draft.
 * That happens when a notification is opened over a form, and the user then reopens the draft.
 */
export function useRemoveCoveredForm(isDraftClosed: boolean): void {
  const navigation = useNavigation();
  const { key } = useRoute();
  useEffect(() => {
    if (isDraftClosed && !navigation.isFocused()) {
      navigation.dispatch(state => ({
        ...StackActions.pop(),
        source: key,
        target: state.key,
      }));
    }
  }, [isDraftClosed, navigation, key]);
}
