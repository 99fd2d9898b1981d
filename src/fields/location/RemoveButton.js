import { IconButton, showToast } from '../../components';
import { useTranslation } from '../../hooks/useTranslation';

/** Clears the answer and offers Undo. `type` is 'position' or 'area'. */
export function RemoveButton({ type, value, onChange }) {
  const { t } = useTranslation('location');

  async function removeValue() {
    if (await onChange(null)) {
      const action = { label: t('common:undo'), onPress: () => onChange(value) };
      showToast({ message: t(`${type}.removed`), tone: 'neutral', action });
    }
  }

  return (
    <IconButton icon="close-circle" size={20} label={t(`${type}.remove`)} onPress={removeValue} />
  );
}
