// The register's files name a legal form in German and French only. Keyed by the German name.
const TRANSLATIONS = {
  Aktiengesellschaft: { it: 'Società anonima', en: 'Company limited by shares' },
  Einzelunternehmen: { it: 'Ditta individuale', en: 'Sole proprietorship' },
  Genossenschaft: { it: 'Società cooperativa', en: 'Cooperative' },
  'Gesellschaft mit beschränkter Haftung': {
    it: 'Società a garanzia limitata',
    en: 'Limited liability company',
  },
  Kollektivgesellschaft: { it: 'Società in nome collettivo', en: 'General partnership' },
  Kommanditgesellschaft: { it: 'Società in accomandita', en: 'Limited partnership' },
  Stiftung: { it: 'Fondazione', en: 'Foundation' },
  Verein: { it: 'Associazione', en: 'Association' },
  Zweigniederlassung: { it: 'Succursale', en: 'Branch' },
};

/** Returns the legal form with the names `{ de, fr }` in `language`, or else in German. */
export function localizeLegalForm(names, language) {
  return { ...TRANSLATIONS[names.de], ...names }[language] || names.de;
}
