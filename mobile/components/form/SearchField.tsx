import debounce from 'lodash.debounce';
import { memo, useEffect, useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../IconButton';
import { TextField } from './TextField';

const DEBOUNCE_MS = 150;
const MAX_QUERY_LENGTH = 200;

/** `onSearch` must keep its identity between renders. */
export const SearchField = memo(function SearchField({
  label,
  onSearch,
}: {
  label: string;
  onSearch: (query: string) => void;
}): ReactNode {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const debouncedSearch = useMemo(() => debounce(onSearch, DEBOUNCE_MS), [onSearch]);
  useEffect(() => debouncedSearch.cancel, [debouncedSearch]);

  function changeText(nextText: string): void {
    setText(nextText);
    debouncedSearch(nextText.trim());
  }

  return (
    <TextField
      isLabelHidden
      role="searchbox"
      icon="search"
      label={label}
      placeholder={label}
      value={text}
      maxLength={MAX_QUERY_LENGTH}
      autoCorrect={false}
      enterKeyHint="search"
      onChangeText={changeText}
      trailing={
        text ? (
          <IconButton
            variant="muted"
            icon="close-circle"
            label={t('common.clearSearch')}
            onPress={() => changeText('')}
          />
        ) : null
      }
    />
  );
});
