import { useEffect, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { RADIUS } from '@/constants/theme';
import { useAppearance } from '@/context/AppearanceContext';
import { describeValueError } from '@/services/errorText';
import { announceOnIos } from '@/services/feedback';
import { decodeValueError } from '@midmak/domain/contract/validation';
import { AppText } from '../AppText';
import { Column } from '../Layout';

export interface FieldProps {
  label: string;
  /** The label is then read only by a screen reader. */
  isLabelHidden?: boolean;
  hint?: string;
  /** As `encodeValueError` writes it. */
  error?: string;
  grow?: boolean;
}

export function FieldError({ error }: { error: string | undefined }): ReactNode {
  const { t } = useTranslation();
  const text = error && describeValueError(t, decodeValueError(error));
  useEffect(() => {
    if (text) announceOnIos(text);
  }, [text]);
  return text ? (
    <AppText variant="captionStrong" color="red" role="alert" accessibilityLiveRegion="polite">
      {text}
    </AppText>
  ) : null;
}

/** A label above a control, and its hint or error below. */
export function Field({
  label,
  isLabelHidden,
  hint,
  error,
  grow,
  children,
}: PropsWithChildren<FieldProps>): ReactNode {
  return (
    <Column gap={6} grow={grow}>
      {!isLabelHidden && (
        <AppText variant="label" aria-hidden>
          {label}
        </AppText>
      )}
      {children}
      <FieldError error={error} />
      {hint && !error ? (
        <AppText variant="caption" color="secondary">
          {hint}
        </AppText>
      ) : null}
    </Column>
  );
}

interface FieldBoxProps {
  hasError: boolean;
  isFocused?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function FieldBox({
  hasError,
  isFocused,
  style,
  children,
}: PropsWithChildren<FieldBoxProps>): ReactNode {
  const { colors } = useAppearance();
  const restingColor = isFocused ? colors.accent : colors.outline;
  const borderColor = hasError ? colors.red : restingColor;
  return (
    <View
      style={[
        styles.box,
        { borderColor, backgroundColor: colors.card },
        isFocused && { boxShadow: `0 0 0 1px ${borderColor}` },
        style,
      ]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 12,
    borderWidth: 1,
    borderRadius: RADIUS.card,
  },
});
