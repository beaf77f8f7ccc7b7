import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { IconName } from '../config/icons';
import { radii, sizes, tones, type Tone } from '../config/theme';
import { Icon } from './Icon';

export function IconTile({
  icon,
  tone = 'grey',
}: {
  icon: IconName;
  tone?: Tone;
}): ReactNode {
  return (
    <View style={[styles.tile, { backgroundColor: tones[tone].tint }]}>
      <Icon name={icon} color={tones[tone].onTint} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: sizes.iconTile,
    height: sizes.iconTile,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.md,
  },
});
