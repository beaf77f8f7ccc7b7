import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/layout/Card';

export interface ChartCardProps {
  title: string;
  caption: string;
}

export function ChartCard({
  title,
  caption,
  children,
}: PropsWithChildren<ChartCardProps>): ReactNode {
  return (
    <Card>
      <View>
        <AppText role="heading" variant="row">
          {title}
        </AppText>
        <AppText variant="caption">{caption}</AppText>
      </View>
      {children}
    </Card>
  );
}
