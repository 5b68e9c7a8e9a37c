import { type Language, LANGUAGES } from '@paband/core/messages/translation';
import Languages from 'lucide-react-native/icons/languages';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { toast } from '../../components/feedback/toast';
import { Stack } from '../../components/layout/Stack';
import { ListRow } from '../../components/lists/ListRow';
import { Sheet } from '../../components/modals/Sheet';
import { setPreference, usePreferences } from '../../services/preferences/preferences';

export function LanguageRow(): ReactElement {
  const { t } = useTranslation('profile');
  const current = usePreferences(state => state.language);
  const [open, setOpen] = useState(false);

  function choose(language: Language): void {
    setOpen(false);
    setPreference('language', language).catch(toast.failure);
  }

  return (
    <>
      <ListRow
        icon={Languages}
        title={t('language.title')}
        value={t(`language.${current}`)}
        onPress={() => setOpen(true)}
      />
      <Sheet open={open} title={t('language.title')} onClose={() => setOpen(false)}>
        <Stack role="radiogroup" aria-label={t('language.title')} gap="xs">
          {LANGUAGES.map(language => (
            <ListRow
              key={language}
              title={t(`language.${language}`, { lng: language })}
              subtitle={language === current ? undefined : t(`language.${language}`)}
              selected={language === current}
              onPress={() => choose(language)}
            />
          ))}
        </Stack>
      </Sheet>
    </>
  );
}
