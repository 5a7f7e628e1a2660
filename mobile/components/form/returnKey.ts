import type { FieldValues, Path, UseFormSetFocus } from 'react-hook-form';
import type { TextInputProps } from 'react-native';

type ReturnKeyProps = Pick<TextInputProps, 'enterKeyHint' | 'submitBehavior' | 'onSubmitEditing'>;

/** Makes the return key focus the field `nextName`, with the keyboard left open. */
export function getNextKeyProps<Values extends FieldValues>(
  setFocus: UseFormSetFocus<Values>,
  nextName: Path<Values>,
): ReturnKeyProps {
  return { enterKeyHint: 'next', submitBehavior: 'submit', onSubmitEditing: () => setFocus(nextName) };
}

export function getSubmitKeyProps(submit: () => void): ReturnKeyProps {
  return { enterKeyHint: 'done', onSubmitEditing: submit };
}
