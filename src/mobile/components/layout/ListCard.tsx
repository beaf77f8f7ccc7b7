import { Children, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from './Card';
import { Divider } from './Divider';

/** A card of a few rows with dividers between them. Use `PagedList` for many. */
export function ListCard({ children }: PropsWithChildren): ReactNode {
  return (
    <Card style={styles.card}>
      {Children.map(Children.toArray(children), (row, index) => (
        <>
          {index > 0 && <Divider />}
          {row}
        </>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: 0 },
});
