import type { TextStyle } from 'react-native';

export type GetScalingStyle = (
  font: { fontSize: number; lineHeight?: number },
  maxMultiplier: number,
) => TextStyle | undefined;

/** A phone applies its text-size setting by itself, up to `maxFontSizeMultiplier`. */
export const getScalingStyle: GetScalingStyle = () => undefined;
