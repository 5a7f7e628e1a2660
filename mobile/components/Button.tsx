import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { MAX_FIGURE_TEXT_SCALE, MAX_HEADER_TEXT_SCALE, RADIUS } from '@/constants/theme';
import { useAppearance } from '@/context/AppearanceContext';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const LABEL_COLORS = { primary: 'onAccent', secondary: 'blue', danger: 'red', text: 'accent' } as const;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof LABEL_COLORS;
  icon?: IconName;
  compact?: boolean;
  /** Shares the width of a row with its siblings. */
  grow?: boolean;
  disabled?: boolean;
  isPending?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  compact,
  grow,
  disabled,
  isPending,
}: ButtonProps): ReactNode {
  const { colors, fills } = useAppearance();
  // Fading a filled button would leave its label unreadable.
  const isGreyedOut = disabled && variant !== 'text';
  const color = isGreyedOut ? 'grey' : LABEL_COLORS[variant];
  const backgroundColor = {
    primary: colors.accent,
    secondary: fills.blue,
    danger: fills.red,
    text: undefined,
  }[variant];

  return (
    <Touchable
      onPress={onPress}
      disabled={disabled || isPending}
      aria-label={label}
      aria-busy={isPending}
      style={[
        styles.button,
        !compact && styles.tall,
        grow && styles.grow,
        isGreyedOut ? { backgroundColor: colors.hairline, opacity: 1 } : { backgroundColor },
      ]}
    >
      {isPending ? (
        <ActivityIndicator color={colors[color]} aria-hidden />
      ) : (
        icon && <Icon name={icon} color={color} />
      )}
      <AppText
        variant={compact ? 'label' : 'subtitle'}
        color={color}
        align="center"
        maxFontSizeMultiplier={variant === 'text' ? MAX_HEADER_TEXT_SCALE : MAX_FIGURE_TEXT_SCALE}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 14,
    paddingVertical: 4,
    borderRadius: RADIUS.card,
    maxWidth: '100%',
  },
  tall: { minHeight: 52, paddingHorizontal: 20 },
  grow: { flexGrow: 1 },
});
