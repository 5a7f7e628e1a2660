import Ionicons from '@expo/vector-icons/Ionicons';
import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ForegroundColor, Tone } from '@/constants/theme';
import { useAppearance } from '@/context/AppearanceContext';
import { useLocale } from '@/context/LocaleContext';

export type IconName = ComponentProps<typeof Ionicons>['name'];

const DIRECTIONAL_ICONS: readonly IconName[] = [
  'arrow-back',
  'arrow-forward',
  'chevron-back',
  'chevron-forward',
  'send',
  'log-out-outline',
  'arrow-undo-outline',
  'star-half',
];

interface IconProps {
  name: IconName;
  size?: number;
  color?: ForegroundColor;
}

/** Decorative: the control that holds it carries the label. */
export function Icon({ name, size = 20, color = 'accent' }: IconProps): ReactNode {
  const { colors } = useAppearance();
  const isMirrored = useLocale().isRtl && DIRECTIONAL_ICONS.includes(name);
  return (
    <Ionicons
      name={name}
      size={size}
      color={colors[color]}
      style={isMirrored && styles.mirrored}
      aria-hidden
    />
  );
}

export function IconDisc({
  name,
  tone = 'blue',
  size = 40,
}: {
  name: IconName;
  tone?: Tone;
  size?: number;
}): ReactNode {
  const { fills } = useAppearance();
  return (
    <View
      style={[
        styles.disc,
        { width: size, height: size, borderRadius: size / 2, backgroundColor: fills[tone] },
      ]}
    >
      <Icon name={name} size={size / 2} color={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  mirrored: { transform: [{ scaleX: -1 }] },
  disc: { alignItems: 'center', justifyContent: 'center' },
});
