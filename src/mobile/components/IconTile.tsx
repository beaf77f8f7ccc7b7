import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { IconName } from '../config/icons';
import { radii, sizes, tones, type Tone } from '../config/theme';
import { Icon } from './Icon';

export function IconTile({
  icon,
  tone = 'grey',
  size = sizes.iconTile,
}: {
  icon: IconName;
  tone?: Tone;
  size?: number;
}): ReactNode {
  return (
    <View
      style={[
        styles.tile,
        { width: size, height: size, backgroundColor: tones[tone].tint },
      ]}
    >
      <Icon name={icon} color={tones[tone].onTint} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.md,
  },
});
