import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppearance } from '@/context/AppearanceContext';
import { AppText } from './AppText';
import { Icon } from './Icon';

export type StepState = 'done' | 'current' | 'upcoming' | 'aborted';

/** The disc of one step in a timeline or a stepped flow. */
export function StepMarker({ state, number }: { state: StepState; number: number }): ReactNode {
  const { colors } = useAppearance();
  const backgroundColor = {
    done: colors.accent,
    current: colors.accent,
    upcoming: colors.panel,
    aborted: colors.red,
  }[state];
  return (
    <View aria-hidden style={[styles.marker, { backgroundColor }]}>
      {state === 'done' || state === 'aborted' ? (
        <Icon name={state === 'done' ? 'checkmark' : 'close'} size={16} color="onAccent" />
      ) : (
        <AppText
          variant="captionStrong"
          color={state === 'current' ? 'onAccent' : 'secondary'}
          maxFontSizeMultiplier={1.2}
        >
          {number}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  marker: { width: 28, height: 28, borderRadius: 14, alignItems: 'center', justifyContent: 'center' },
});
