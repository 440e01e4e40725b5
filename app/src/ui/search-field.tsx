import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from './button';
import { TextField } from './text-field';

interface Props {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({ label, value, onChangeText }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <TextField
      label={label}
      hideLabel
      placeholder={label}
      icon="search"
      inputMode="search"
      enterKeyHint="search"
      autoCorrect={false}
      value={value}
      onChangeText={onChangeText}
      end={
        value !== '' && (
          <View style={{ marginRight: -12 }}>
            <IconButton
              icon="close"
              label={t('common.clearSearch')}
              onPress={() => onChangeText('')}
            />
          </View>
        )
      }
    />
  );
}
