import { createI18n } from './createI18n';
import { joinNames } from './joinNames';

const { t } = createI18n('de');

test('joinNames returns a single name unchanged', () => {
  expect(joinNames(['Anna'], t)).toBe('Anna');
});

test('joinNames puts the conjunction before the final name', () => {
  expect(joinNames(['Anna', 'Luca', 'Marie'], t)).toBe('Anna, Luca und Marie');
});
