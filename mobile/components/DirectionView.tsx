import type { ReactNode } from 'react';
import { Platform, View, type ViewProps } from 'react-native';

/** Lays its children out in one direction. react-native-web takes it from `dir`, and a phone from the style. */
export function DirectionView({
  direction,
  style,
  ...props
}: ViewProps & { direction: 'rtl' | 'ltr' }): ReactNode {
  const directionProps =
    Platform.OS === 'web' ? { dir: direction, style } : { style: [{ direction }, style] };
  return <View {...directionProps} {...props} />;
}
