import { languageName, languages, type Language } from '@tiffin/core';
import type { ReactNode } from 'react';
import { chooseLanguage, chosenLanguage, useTranslation } from '../../i18n/i18n';
import { useStore } from '../../platform/store';
import { Card } from '../../ui/card';
import { Screen } from '../../ui/screen';
import { showToast } from '../../ui/toast';
import { Radio } from '../../ui/toggles';

export function LanguageScreen(): ReactNode {
  const { t } = useTranslation();
  const chosen = useStore(chosenLanguage);
  const choose = (language: Language | null) =>
    void chooseLanguage(language).catch(() => showToast(t('common.needsConnection')));
  return (
    <Screen title={t('account.language')}>
      <Card
        role="radiogroup"
        aria-label={t('account.language')}
        gap={4}
        style={{ paddingVertical: 8 }}
      >
        {[null, ...languages].map((language) => (
          <Radio
            key={language}
            label={language ? languageName(language) : t('account.followDevice')}
            checked={language === chosen}
            onChange={() => choose(language)}
          />
        ))}
      </Card>
    </Screen>
  );
}
