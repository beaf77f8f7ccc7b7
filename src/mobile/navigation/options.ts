import {
  DefaultTheme,
  type LinkingOptions,
  type Theme,
} from '@react-navigation/native';
import { colors } from '../config/theme';
import type { AccessStackParams } from './routes';

export const NAVIGATION_THEME: Theme = {
  ...DefaultTheme,
  colors: {
    ...DefaultTheme.colors,
    primary: colors.primary,
    background: colors.background,
  },
};

export const LINKING_OPTIONS: LinkingOptions<AccessStackParams> = {
  prefixes: ['standfast://'],
  config: {
    initialRouteName: 'SignIn',
    screens: { AcceptInvite: 'invite/:token?' },
  },
};
