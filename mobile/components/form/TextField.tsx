import { useState, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Platform,
  StyleSheet,
  TextInput,
  type StyleProp,
  type TextInputProps,
  type ViewStyle,
} from 'react-native';
import { MAX_FIGURE_TEXT_SCALE, MAX_TEXT_SCALE, TYPOGRAPHY } from '@/constants/theme';
import { useAppearance } from '@/context/AppearanceContext';
import { useLocale } from '@/context/LocaleContext';
import { countCodePoints } from '@midmak/domain/rules/text';
import { AppText } from '../AppText';
import { Icon, type IconName } from '../Icon';
import { getScalingStyle } from '../textScaling';
import { Field, FieldBox, type FieldProps } from './Field';

export interface TextFieldProps extends FieldProps, Omit<TextInputProps, 'style'> {
  ref?: Ref<TextInput>;
  icon?: IconName;
  /** A currency or a unit. */
  suffix?: string;
  /** Shows a counter. Longer text is kept, and is an error. */
  lengthLimit?: number;
  /** For an IBAN, SKU, email or number: left to right, and not corrected. */
  isCode?: boolean;
  /** For one line of text that may be longer than the field, which then grows to show all of it. */
  isWrapping?: boolean;
  trailing?: ReactNode;
  boxStyle?: StyleProp<ViewStyle>;
  minLineCount?: number;
}

/** A multiline input in which the return key submits, and a pasted line break becomes a space. */
function getWrappingProps({ onChangeText, onSubmitEditing }: TextInputProps): TextInputProps {
  return {
    multiline: true,
    // react-native-web ignores `submitBehavior`, and inserts a line break unless both of these are set.
    blurOnSubmit: true,
    onSubmitEditing: (event) => onSubmitEditing?.(event),
    onChangeText: (text) => onChangeText?.(text.replace(/[\r\n]+/g, ' ')),
  };
}

export function TextField({
  label,
  isLabelHidden,
  hint,
  error,
  grow,
  icon,
  suffix,
  lengthLimit,
  isCode,
  isWrapping,
  trailing,
  boxStyle,
  minLineCount = 1,
  ...input
}: TextFieldProps): ReactNode {
  const { t } = useTranslation();
  const { colors, isDark } = useAppearance();
  const { isRtl, direction } = useLocale();
  const [isFocused, setIsFocused] = useState(false);
  const typedDirection = isCode ? 'ltr' : undefined;
  const hasSeveralLines = input.multiline || isWrapping;
  const maxTextScale = hasSeveralLines ? MAX_TEXT_SCALE : MAX_FIGURE_TEXT_SCALE;

  return (
    <Field label={label} isLabelHidden={isLabelHidden} hint={hint} error={error} grow={grow}>
      <FieldBox
        hasError={Boolean(error)}
        isFocused={isFocused}
        style={[trailing ? styles.boxWithControl : null, boxStyle]}
      >
        {icon && <Icon name={icon} />}
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          autoCorrect={!isCode}
          autoCapitalize={isCode ? 'none' : undefined}
          placeholderTextColor={colors.secondary}
          cursorColor={colors.accent}
          maxFontSizeMultiplier={maxTextScale}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          // On iOS, a number pad gets its return key in a toolbar, which React Native labels in English.
          inputAccessoryViewButtonLabel={
            input.enterKeyHint && t(input.enterKeyHint === 'next' ? 'form.next' : 'common.done')
          }
          {...input}
          {...(isWrapping && getWrappingProps(input))}
          onFocus={(event) => {
            setIsFocused(true);
            input.onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            input.onBlur?.(event);
          }}
          style={[
            styles.input,
            getScalingStyle(TYPOGRAPHY.input, maxTextScale),
            hasSeveralLines && styles.multiline,
            input.multiline && { minHeight: 22 + 24 * minLineCount, maxHeight: 190 },
            // Unlike Text, TextInput does not swap left and right in a right-to-left layout.
            {
              color: colors.text,
              textAlign: isRtl ? 'right' : 'left',
              writingDirection: input.value ? typedDirection : direction,
            },
          ]}
        />
        {suffix ? (
          <AppText variant="label" color="secondary">
            {suffix}
          </AppText>
        ) : null}
        {lengthLimit !== undefined && isFocused && (
          <AppText
            variant="caption"
            color="secondary"
            direction="ltr"
            style={input.multiline && styles.multilineCounter}
          >
            {countCodePoints(input.value ?? '')}/{lengthLimit}
          </AppText>
        )}
        {trailing}
      </FieldBox>
    </Field>
  );
}

const styles = StyleSheet.create({
  boxWithControl: { paddingEnd: 0 },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 46,
    paddingHorizontal: 0,
    paddingVertical: 6,
    ...TYPOGRAPHY.input,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: {
    paddingTop: 11,
    paddingBottom: 11,
    textAlignVertical: 'top',
    // A phone's field grows with its text by itself, and has a smaller line height.
    ...Platform.select({ web: { fieldSizing: 'content', paddingTop: 9, paddingBottom: 9 } as object }),
  },
  multilineCounter: { alignSelf: 'flex-end', paddingBottom: 8 },
});
