import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { GUTTER, RADIUS } from '@/constants/theme';
import { useAppearance } from '@/context/AppearanceContext';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  /** Marks a chip that opens a list of choices. */
  trailingIcon?: IconName;
  /** `panel` for a chip that lies on a card or a sheet. */
  surface?: 'card' | 'panel';
}

export function Chip({ label, isSelected, onPress, trailingIcon, surface = 'card' }: ChipProps): ReactNode {
  const { colors } = useAppearance();
  const color = isSelected ? 'onAccent' : 'secondary';
  return (
    <Touchable
      onPress={onPress}
      role={trailingIcon ? 'button' : 'radio'}
      aria-checked={trailingIcon ? undefined : isSelected}
    >
      <View
        style={[
          styles.chip,
          {
            backgroundColor: isSelected ? colors.accent : colors[surface],
            borderColor: isSelected ? colors.accent : colors.hairline,
          },
        ]}
      >
        <AppText variant="label" color={color} numberOfLines={1}>
          {label}
        </AppText>
        {trailingIcon && <Icon name={trailingIcon} size={16} color={color} />}
      </View>
    </Touchable>
  );
}

/** Scrolls sideways to the screen's edges, from inside a parent with the usual gutter. */
export function ChipRow({ children }: PropsWithChildren): ReactNode {
  return (
    <View style={styles.bleed}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        {children}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: 34,
    marginVertical: 4,
    maxWidth: 260,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    paddingHorizontal: 14,
    borderRadius: RADIUS.chip,
    borderWidth: 1,
  },
  bleed: { marginHorizontal: -GUTTER },
  content: { gap: 8, paddingHorizontal: GUTTER, flexGrow: 1 },
});
