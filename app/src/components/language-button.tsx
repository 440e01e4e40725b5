import { languageName } from '@tiffin/core';
import type { ReactNode } from 'react';
import { currentLanguage, useTranslation } from '../i18n/i18n';
import { IconButton } from '../ui/button';
import { useGo } from './routes';

/** On each screen that the app can open on, and a picture, so that it needs no reading. */
export function LanguageButton(): ReactNode {
  const { t } = useTranslation();
  const go = useGo();
  return (
    <IconButton
      icon="globe"
      label={t('account.languageButton', { name: languageName(currentLanguage()) })}
      onPress={() => go.to('Language')}
    />
  );
}
