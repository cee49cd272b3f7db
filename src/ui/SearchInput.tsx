import type { ReactElement } from 'react';

import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { TextInput } from './TextInput';
import { SPACING } from './tokens';

const MAX_QUERY_LENGTH = 100;

interface SearchInputProps {
  label: string;
  placeholder: string;
  autoFocus?: boolean;
  value: string;
  onChange: (query: string) => void;
}

export function SearchInput({
  label,
  placeholder,
  autoFocus,
  value,
  onChange,
}: SearchInputProps): ReactElement {
  return (
    <TextInput
      aria-label={label}
      placeholder={placeholder}
      autoFocus={autoFocus}
      value={value}
      onChangeText={onChange}
      maxLength={MAX_QUERY_LENGTH}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      leading={<Icon name="search" size={20} color="textSecondary" />}
      trailing={
        value !== '' && (
          <IconButton
            icon="x"
            label="Clear search"
            color="textSecondary"
            onPress={() => onChange('')}
            style={{ marginRight: -SPACING.md }}
          />
        )
      }
    />
  );
}
