import { useLocalizeText } from '../../hooks/useLocalizeText';
import { Badge } from '../Badge';
import { getItemTone } from '../severityTones';
import { TONE_ICONS } from '../toneIcons';

/** Shows the reference list `item` in the colour of its severity. */
export function ChoiceBadge({ item }) {
  const localizeText = useLocalizeText();
  const tone = getItemTone(item);
  return <Badge tone={tone} icon={TONE_ICONS[tone]} label={localizeText(item.label)} />;
}
