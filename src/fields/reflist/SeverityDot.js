import { Icon } from '../../components';
import { getItemTone } from '../../components/severityTones';

export function SeverityDot({ item }) {
  return item?.severity ? <Icon name="ellipse" size={12} color={getItemTone(item)} /> : null;
}
