import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useAppearance } from '@/context/AppearanceContext';
import { Counter } from './Badge';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const ICON_COLORS = {
  disc: 'accent',
  tinted: 'blue',
  solid: 'onAccent',
  plain: 'text',
  muted: 'secondary',
  danger: 'red',
} as const;

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  variant?: keyof typeof ICON_COLORS;
  count?: number;
  disabled?: boolean;
  isPending?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'disc',
  count,
  disabled,
  isPending,
}: IconButtonProps): ReactNode {
  const { colors, fills } = useAppearance();
  const color = ICON_COLORS[variant];
  const backgroundColor = {
    disc: colors.card,
    tinted: fills.blue,
    solid: colors.accent,
    plain: undefined,
    muted: undefined,
    danger: fills.red,
  }[variant];

  return (
    <Touchable
      onPress={onPress}
      disabled={disabled || isPending}
      aria-label={count ? `${label} ${count}` : label}
      style={styles.target}
    >
      <View style={[styles.disc, { backgroundColor }]}>
        {isPending ? (
          <ActivityIndicator color={colors[color]} aria-hidden />
        ) : (
          <Icon name={icon} color={color} size={variant === 'plain' ? 24 : 20} />
        )}
        <Counter count={count} style={styles.counter} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { alignItems: 'center' },
  disc: { width: 36, height: 36, borderRadius: 18, alignItems: 'center', justifyContent: 'center' },
  counter: { position: 'absolute', top: -6, end: -6 },
});
