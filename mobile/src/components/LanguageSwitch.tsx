import { chooseLanguage } from '../data/session/language';
import { CATALOGUES, i18n, LANGUAGES, useT, type Language } from '../text/i18n';
import { Segments } from '../ui/Segments';

/** Each language is named in itself, so that it can be found from any other. */
const OPTIONS = LANGUAGES.map((value) => ({ value, label: CATALOGUES[value].language.name }));

export function LanguageSwitch() {
  const t = useT();
  return (
    <Segments
      label={t('language.label')}
      options={OPTIONS}
      value={i18n.language as Language}
      onChange={chooseLanguage}
    />
  );
}
