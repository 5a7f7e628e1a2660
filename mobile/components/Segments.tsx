import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { MAX_FIGURE_TEXT_SCALE, RADIUS } from '@/constants/theme';
import { useAppearance } from '@/context/AppearanceContext';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

export interface Option<Value> {
  value: Value;
  label: string;
}

interface SegmentsProps<Value> {
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function Segments<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentsProps<Value>): ReactNode {
  const { colors } = useAppearance();
  return (
    <View role="radiogroup" aria-label={label} style={[styles.group, { backgroundColor: colors.panel }]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && { backgroundColor: colors.accent }]}
          >
            <AppText
              variant="label"
              align="center"
              maxFontSizeMultiplier={MAX_FIGURE_TEXT_SCALE}
              color={isSelected ? 'onAccent' : 'text'}
            >
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', borderRadius: RADIUS.card },
  segment: { flex: 1, padding: 4, borderRadius: RADIUS.card },
});
