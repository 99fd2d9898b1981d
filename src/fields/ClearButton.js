import { IconButton } from '../components';

/** Sits at the end of an input. `label` is its accessible name. */
export function ClearButton({ label, onPress }) {
  return <IconButton icon="close-circle" size={20} label={label} onPress={onPress} />;
}
