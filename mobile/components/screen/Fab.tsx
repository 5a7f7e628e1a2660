import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { FAB } from 'react-native-paper';
import { GUTTER } from '@/constants/theme';
import { useAppearance } from '@/context/AppearanceContext';

export function Fab({ label, onPress }: { label: string; onPress: () => void }): ReactNode {
  const { colors } = useAppearance();
  return (
    <FAB
      icon="add"
      color={colors.onAccent}
      accessibilityLabel={label}
      onPress={onPress}
      style={[styles.fab, { backgroundColor: colors.accent }]}
    />
  );
}

const styles = StyleSheet.create({
  fab: { position: 'absolute', end: GUTTER, bottom: GUTTER, borderRadius: 28 },
});
