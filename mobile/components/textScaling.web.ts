import { StyleSheet, type TextStyle } from 'react-native';
import type { GetScalingStyle } from './textScaling';

const DEFAULT_ROOT_FONT_SIZE = 16;

const cachedStyles = new Map<string, TextStyle>();

/** Follows the browser's text-size setting. react-native-web passes a CSS length through, but types it as a number. */
export const getScalingStyle: GetScalingStyle = (
  { fontSize, lineHeight = fontSize * 1.5 },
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
