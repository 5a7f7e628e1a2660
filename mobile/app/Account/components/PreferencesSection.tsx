import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Section } from '@/components/Card';
import { Field } from '@/components/form/Field';
import { Segments } from '@/components/Segments';
import { useRuntime } from '@/context/RuntimeContext';
import { useObservable } from '@/context/useObservable';
import { LANGUAGES } from '@midmak/domain/contract/accounts';

const APPEARANCES = ['navy', 'light', 'system'] as const;

export function PreferencesSection(): ReactNode {
  const { t } = useTranslation();
  const { preferences, savePreferences } = useRuntime();
  const { language, appearance } = useObservable(preferences);

  return (
    <Section icon="color-palette" title={t('more.preferences')}>
      <Field label={t('more.language')}>
        <Segments
          label={t('more.language')}
          value={language}
          options={LANGUAGES.map((value) => ({ value, label: t(`languages.${value}`) }))}
          onChange={(value) => savePreferences({ language: value })}
        />
      </Field>
      <Field label={t('more.appearance')}>
        <Segments
          label={t('more.appearance')}
          value={appearance}
          options={APPEARANCES.map((value) => ({ value, label: t(`more.appearances.${value}`) }))}
          onChange={(value) => savePreferences({ appearance: value })}
        />
      </Field>
    </Section>
  );
}
