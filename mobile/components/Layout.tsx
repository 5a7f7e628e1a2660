import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';
import { useAppearance } from '@/context/AppearanceContext';

interface FlexProps extends ViewProps {
  gap?: number;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the free space of its parent. */
  grow?: boolean;
}

export function Column({ gap = 0, align, justify, grow, style, ...props }: FlexProps): ReactNode {
  return (
    <View
      style={[{ gap, alignItems: align, justifyContent: justify }, grow && styles.grow, style]}
      {...props}
    />
  );
}

export function Row({
  gap = 8,
  align = 'center',
  wrap,
  style,
  ...props
}: FlexProps & { wrap?: boolean }): ReactNode {
  return <Column gap={gap} align={align} style={[styles.row, wrap && styles.wrap, style]} {...props} />;
}

export function Divider(): ReactNode {
  const { isDark, colors } = useAppearance();
  return <View style={{ height: 1, backgroundColor: isDark ? colors.panel : colors.hairline }} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  // Without a maximum, a row inside another row would take the width of its content and never wrap.
  wrap: { flexWrap: 'wrap', maxWidth: '100%' },
  grow: { flex: 1 },
});
