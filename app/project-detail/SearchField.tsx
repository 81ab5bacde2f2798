import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { TextField } from '@/components/ui/TextField';

interface SearchFieldProps {
  label: string;
  placeholder: string;
  value: string;
  onChangeText: (text: string) => void;
  containerStyle?: StyleProp<ViewStyle>;
}

export function SearchField({
  value,
  onChangeText,
  ...fieldProps
}: SearchFieldProps): ReactElement {
  return (
    <TextField
      isLabelHidden
      icon="magnify"
      size="medium"
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      enterKeyHint="search"
      value={value}
      onChangeText={onChangeText}
      trailing={
        value !== '' && (
          <IconButton icon="close" label="Clear search" onPress={() => onChangeText('')} />
        )
      }
      {...fieldProps}
    />
  );
}
