import {
  StackActions,
  useNavigation,
  useRoute,
} from '@react-navigation/native';
import { useEffect } from 'react';

/** A notification can lead to a second form on the same editor. Closing that one removes this one. */
export function useRemoveCoveredForm(isClosed: boolean): void {
  const navigation = useNavigation();
  const { key } = useRoute();
  useEffect(() => {
    if (isClosed && !navigation.isFocused()) {
      navigation.dispatch(state => ({
        ...StackActions.pop(),
        source: key,
        target: state.key,
      }));
    }
  }, [isClosed, navigation, key]);
}
