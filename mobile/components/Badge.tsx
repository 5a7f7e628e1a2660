import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { RADIUS, type Tone } from '@/constants/theme';
import { useAppearance } from '@/context/AppearanceContext';
import { AppText } from './AppText';

const MAX_SHOWN_COUNT = 99;

export function Badge({ label, tone }: { label: string; tone: Tone }): ReactNode {
  const { colors, fills } = useAppearance();
  return (
    <View style={[styles.badge, { backgroundColor: fills[tone] }]}>
      <View style={[styles.dot, { backgroundColor: colors[tone] }]} />
      <AppText variant="captionStrong" color={tone}>
        {label}
      </AppText>
    </View>
  );
}

/** Renders nothing for zero. */
export function Counter({
  count,
  style,
}: {
  count: number | undefined;
  style?: StyleProp<ViewStyle>;
}): ReactNode {
  const { colors } = useAppearance();
  if (!count) return null;
  return (
    <View style={[styles.counter, { backgroundColor: colors.red }, style]}>
      <AppText
        variant="captionStrong"
        color="onAccent"
        align="center"
        direction="ltr"
        numberOfLines={1}
        maxFontSizeMultiplier={1.2}
      >
        {count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : count}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: 8,
    paddingVertical: 2,
    borderRadius: RADIUS.badge,
    maxWidth: '100%',
  },
  dot: { width: 6, height: 6, borderRadius: 3 },
  counter: { minWidth: 18, paddingHorizontal: 4, borderRadius: RADIUS.chip },
});
