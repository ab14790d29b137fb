import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { useStyles } from './Card.styles';

/** Rows bring their own padding; set `isPadded` for other content. */
export function Card({ isPadded, children }: PropsWithChildren<{ isPadded?: boolean }>) {
  const styles = useStyles();
  return <View style={[styles.card, isPadded && styles.padded]}>{children}</View>;
}

/** One row's part of a card, for a virtualized list that cannot wrap its rows in a `Card`. */
export function CardSegment({
  isFirst,
  isLast,
  children,
}: PropsWithChildren<{ isFirst: boolean; isLast: boolean }>) {
  const styles = useStyles();
  return (
    <View style={[styles.segment, isFirst && styles.firstSegment, isLast && styles.lastSegment]}>
      {children}
    </View>
  );
}

export function Divider() {
  return <View style={useStyles().divider} />;
}
