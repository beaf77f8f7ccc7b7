import { sumRatingCounts, type RatingCounts } from '@standfast/domain';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { AppText } from '../../components/AppText';
import {
  colors,
  radii,
  RATING_CHART_COLORS,
  shadows,
} from '../../config/theme';
import { getRingSegments } from './ring-segments';

export const CLUSTER_MARKER_SIZE = 60;
const STROKE_WIDTH = 6;

/** An asset count inside a ring that shows their mix of ratings. */
export function ClusterRing({ counts }: { counts: RatingCounts }): ReactNode {
  const totalCount = sumRatingCounts(counts);
  const diameter = totalCount < 100 ? 44 : 54;
  const centre = diameter / 2;
  const radius = centre - STROKE_WIDTH / 2;
  const circumference = 2 * Math.PI * radius;

  return (
    <View style={styles.frame}>
      <View style={[styles.disc, { width: diameter, height: diameter }]}>
        <Svg width={diameter} height={diameter} style={styles.ring}>
          {getRingSegments(counts).map(({ rating, start, length }) => (
            <Circle
              key={rating}
              cx={centre}
              cy={centre}
              r={radius}
              fill="none"
              stroke={RATING_CHART_COLORS[rating]}
              strokeWidth={STROKE_WIDTH}
              strokeDasharray={[length * circumference, circumference]}
              transform={`rotate(${start * 360 - 90} ${centre} ${centre})`}
            />
          ))}
        </Svg>
        <AppText variant="link" allowFontScaling={false}>
          {totalCount < 1000 ? totalCount : `${Math.floor(totalCount / 1000)}k`}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: CLUSTER_MARKER_SIZE,
    height: CLUSTER_MARKER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.card,
    boxShadow: shadows.floating,
  },
  ring: { position: 'absolute' },
});
