import { StyleSheet, type TextStyle } from 'react-native';
import type { GetScalingStyle } from './textScaling';

const DEFAULT_ROOT_FONT_SIZE = 16;
/** An input clips at its line box, which must hold the dots under a final ي. */
const INPUT_LINE_HEIGHT = 1.75;

const cachedStyles = new Map<string, TextStyle>();

/** Follows the browser's text-size setting. react-native-web passes a CSS length through, but types it as a number. */
export const getScalingStyle: GetScalingStyle = (
  { fontSize, lineHeight = fontSize * INPUT_LINE_HEIGHT },
  maxMultiplier,
) => {
  const scaleLength = (length: number): number =>
    `min(${length / DEFAULT_ROOT_FONT_SIZE}rem, ${length * maxMultiplier}px)` as unknown as number;

  const key = `${fontSize} ${lineHeight} ${maxMultiplier}`;
  if (!cachedStyles.has(key)) {
    cachedStyles.set(
      key,
      StyleSheet.create({ text: { fontSize: scaleLength(fontSize), lineHeight: scaleLength(lineHeight) } })
        .text,
    );
  }
  return cachedStyles.get(key);
};
