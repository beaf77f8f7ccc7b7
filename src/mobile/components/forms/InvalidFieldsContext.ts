import { createContext } from 'react';
import type { View } from 'react-native';

/** The views of the fields that show an error. `FormScreen` scrolls to the topmost. */
export const InvalidFieldsContext = createContext<Set<View> | null>(null);
