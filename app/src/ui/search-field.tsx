import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTranslation } from '../i18n/i18n';
import { IconButton } from './button';
import { TextField } from './text-field';
import { useTheme } from './theme';

interface Props {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({ label, value, onChangeText }: Props): ReactNode {
  const { t } = useTranslation();
  const { largeText } = useTheme();
  return (
    <TextField
      label={label}
      hideLabel
      placeholder={largeText ? t('common.search') : label}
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
