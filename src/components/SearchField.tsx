import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from './IconButton';
import { TextField, type TextFieldProps } from './TextField';

const MAX_SEARCH_LENGTH = 60;

interface SearchFieldProps extends TextFieldProps {
  value: string;
  placeholder: string;
  onChangeText: (text: string) => void;
}

export const SearchField = memo(function SearchField(props: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  return (
    <TextField
      role="searchbox"
      aria-label={props.placeholder}
      icon="magnifying-glass"
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      // Any larger and the placeholder, which is the only label, is cut off.
      maxFontSizeMultiplier={1.4}
      maxLength={MAX_SEARCH_LENGTH}
      trailing={
        props.value !== '' && (
          <IconButton
            icon="circle-xmark"
            color="muted"
            accessibilityLabel={t('common.clearSearch')}
            onPress={() => props.onChangeText('')}
          />
        )
      }
      {...props}
    />
  );
});
