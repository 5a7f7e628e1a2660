import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppearance } from '@/context/AppearanceContext';
import { AppText } from './AppText';
import { Column } from './Layout';

export function ProgressBar({ label, fraction }: { label: string; fraction: number }): ReactNode {
  const { colors } = useAppearance();
  const percent = Math.min(100, Math.round(fraction * 100));
  return (
    <Column
      gap={4}
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
    >
      <AppText variant="caption" color="secondary">
        {label}
      </AppText>
      <View style={[styles.bar, { backgroundColor: colors.panel }]}>
        <View style={[styles.bar, { width: `${percent}%`, backgroundColor: colors.accent }]} />
      </View>
    </Column>
  );
}

const styles = StyleSheet.create({ bar: { height: 4, borderRadius: 2 } });
