import { Picker } from '@react-native-picker/picker';
import { useImperativeHandle, useRef, useState, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Platform, StyleSheet } from 'react-native';
import { FONTS } from '@/constants/theme';
import { useAppearance } from '@/context/AppearanceContext';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Icon } from '../Icon';
import { Sheet } from '../overlays/Sheet';
import type { Option } from '../Segments';
import { Touchable } from '../Touchable';
import { Field, FieldBox, type FieldProps } from './Field';

export interface PickerFieldProps<Value> extends FieldProps {
  /** A form focuses its first invalid field, which may be off the screen. */
  ref?: Ref<{ focus(): void }>;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/**
 * The field draws its own value. On Android and in a browser, an invisible picker over it opens the
 * system's list. On iOS the picker is a wheel, which opens in a sheet.
 */
export function PickerField<Value extends string>({
  ref,
  options,
  value,
  onChange,
  ...field
}: PickerFieldProps<Value>): ReactNode {
  const { t } = useTranslation();
  const { colors } = useAppearance();
  const [isOpen, setIsOpen] = useState(false);
  const systemPicker = useRef<Picker<Value>>(null);
  const isWheel = Platform.OS === 'ios';
  const selectedLabel = options.find((option) => option.value === value)?.label;

  const picker = (
    <Picker<Value>
      ref={systemPicker}
      selectedValue={value}
      onValueChange={(selected) => onChange(selected)}
      onFocus={() => setIsOpen(true)}
      onBlur={() => setIsOpen(false)}
      prompt={field.label}
      accessibilityLabel={field.label}
      style={!isWheel && styles.overlay}
      itemStyle={{ color: colors.text, fontFamily: FONTS.regular }}
    >
      {options.map((option) => (
        <Picker.Item key={option.value} {...option} />
      ))}
    </Picker>
  );

  function openWheel(): void {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  useImperativeHandle(ref, () => ({ focus: isWheel ? openWheel : () => systemPicker.current?.focus() }));

  return (
    <Field {...field}>
      <FieldBox hasError={Boolean(field.error)} isFocused={isOpen}>
        <AppText
          grow
          aria-hidden
          direction="auto"
          numberOfLines={2}
          maxFontSizeMultiplier={1.3}
          color={value ? 'text' : 'secondary'}
          variant="input"
        >
          {selectedLabel}
        </AppText>
        <Icon name="chevron-down" size={16} color="secondary" />
        {isWheel ? (
          <Touchable
            aria-label={field.label}
            aria-valuetext={selectedLabel}
            onPress={openWheel}
            style={StyleSheet.absoluteFill}
          >
            {null}
          </Touchable>
        ) : (
          picker
        )}
      </FieldBox>
      {isWheel && isOpen && (
        <Sheet
          title={field.label}
          onClose={() => setIsOpen(false)}
          footer={<Button label={t('common.done')} onPress={() => setIsOpen(false)} />}
        >
          {picker}
        </Sheet>
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', top: 0, bottom: 0, start: 0, end: 0, opacity: 0 },
});
