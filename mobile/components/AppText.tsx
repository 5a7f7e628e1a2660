import type { ReactNode } from 'react';
import { Platform, StyleSheet, Text, type TextProps, type TextStyle } from 'react-native';
import { MAX_TEXT_SCALE, TYPOGRAPHY, type ForegroundColor } from '@/constants/theme';
import { useAppearance } from '@/context/AppearanceContext';
import { useLocale } from '@/context/LocaleContext';
import { getScalingStyle } from './textScaling';

export type TextVariant = keyof typeof TYPOGRAPHY;
/** `auto` follows the text's own direction. */
type Alignment = 'auto' | 'start' | 'center' | 'end';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ForegroundColor;
  align?: Alignment;
  /** `auto` for what a person typed, `ltr` for a code. The default is the language's direction. */
  direction?: 'auto' | 'ltr';
  /** Takes the free space of a row. */
  grow?: boolean;
  maxFontSizeMultiplier?: number;
}

/** A phone swaps left and right in a right-to-left layout. A browser does not. */
function getTextAlign(align: Alignment, isRtl: boolean): TextStyle['textAlign'] {
  if (align === 'auto') return undefined;
  if (align === 'center') return align;
  const isMirrored = isRtl && Platform.OS === 'web';
  return (align === 'start') === isMirrored ? 'right' : 'left';
}

/** Android ignores `writingDirection`, and takes the direction from the first strong character. */
const DIRECTION_MARKS = { rtl: '\u200F', ltr: '\u200E' };

/** The largest amount still fits the width of a phone at this scale. */
const MAX_DISPLAY_SCALE = 1.15;

export function AppText({
  children,
  variant = 'body',
  color = 'text',
  align = 'start',
  direction,
  grow,
  maxFontSizeMultiplier = variant === 'display' ? MAX_DISPLAY_SCALE : MAX_TEXT_SCALE,
  style,
  ...props
}: AppTextProps): ReactNode {
  const { colors } = useAppearance();
  const locale = useLocale();
  const writingDirection = direction === 'auto' ? undefined : (direction ?? locale.direction);
  // A browser clips the ellipsis of text that is aligned against its own direction, so the box is aligned instead.
  const alignsBox = Platform.OS === 'web' && direction === 'auto' && !grow && (props.numberOfLines ?? 0) > 1;
  const textStyle: TextStyle = {
    color: colors[color],
    textAlign: getTextAlign(alignsBox ? 'auto' : align, locale.isRtl),
    writingDirection,
  };
  return (
    <Text
      maxFontSizeMultiplier={maxFontSizeMultiplier}
      style={[
        styles[variant],
        getScalingStyle(TYPOGRAPHY[variant], maxFontSizeMultiplier),
        grow ? styles.grow : styles.shrink,
        props.numberOfLines === 1 && styles.clipped,
        alignsBox && styles.fitted,
        textStyle,
        style,
      ]}
      {...props}
    >
      {Platform.OS === 'android' && writingDirection && DIRECTION_MARKS[writingDirection]}
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  ...TYPOGRAPHY,
  grow: { flex: 1 },
  shrink: { flexShrink: 1 },
  fitted: { ...Platform.select({ web: { width: 'fit-content' } as object }) },
  // Truncated text is clipped at its box, and the dots under a final ي reach below the line.
  clipped: { paddingBottom: 3, marginBottom: -3 },
});
