import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppearance } from '@/context/AppearanceContext';
import { MenuRow } from './MenuRow';

interface SwitchRowProps extends Omit<ComponentProps<typeof MenuRow>, 'onPress' | 'trailing'> {
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the switch, so the track only draws its state. */
export function SwitchRow({ value, onChange, ...props }: SwitchRowProps): ReactNode {
  const { colors } = useAppearance();
  const track = (
    <View
      style={[
        styles.track,
        value
          ? { backgroundColor: colors.accent, borderColor: colors.accent, alignItems: 'flex-end' }
          : { backgroundColor: colors.panel, borderColor: colors.outline },
      ]}
    >
      <View style={[styles.thumb, { backgroundColor: value ? colors.onAccent : colors.secondary }]} />
    </View>
  );
  return (
    <MenuRow
      role="switch"
      aria-checked={value}
      aria-label={props.title}
      onPress={() => onChange(!value)}
      trailing={track}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  track: { width: 48, padding: 3, borderRadius: 14, borderWidth: 1 },
  thumb: { width: 20, height: 20, borderRadius: 10 },
});
