import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { MAX_FIGURE_TEXT_SCALE, type ForegroundColor } from '@/constants/theme';
import { AppText, type TextVariant } from './AppText';

interface SummaryLineProps {
  label: string;
  value: string;
  color?: ForegroundColor;
  variant?: TextVariant;
}

/** A label and its value. A value that does not fit moves to its own line, and is never cut. */
export function SummaryLine({ label, value, color, variant = 'label' }: SummaryLineProps): ReactNode {
  return (
    <View style={styles.line}>
      <AppText color="secondary">{label}</AppText>
      <AppText
        variant={variant}
        color={color}
        align="end"
        maxFontSizeMultiplier={variant === 'figure' ? MAX_FIGURE_TEXT_SCALE : undefined}
        style={styles.value}
      >
        {value}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 12 },
  value: { flexGrow: 1 },
});
