import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from './Card';
import { Divider } from './Divider';

interface CardSegmentProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One row of a virtualised list whose consecutive rows look like a `RowGroup`. */
export const CardSegment = ({
  isFirst,
  isLast,
  children,
}: CardSegmentProps): ReactNode => (
  <Card
    hasPadding={false}
    style={[!isFirst && styles.openTop, !isLast && styles.openBottom]}
  >
    {!isFirst && <Divider />}
    {children}
  </Card>
);

const styles = StyleSheet.create({
  openTop: {
    borderTopWidth: 0,
    borderTopLeftRadius: 0,
    borderTopRightRadius: 0,
  },
  openBottom: {
    borderBottomWidth: 0,
    borderBottomLeftRadius: 0,
    borderBottomRightRadius: 0,
  },
});
