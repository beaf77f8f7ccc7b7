import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../config/theme';
import { Brand } from './Brand';

export function LaunchScreen(): ReactNode {
  return (
    <View style={styles.screen}>
      <Brand />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, justifyContent: 'center', backgroundColor: colors.navy },
});
