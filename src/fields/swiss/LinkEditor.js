import { InlineMessage, Sheet } from '../../components';
import { useDraftEditor } from '../../hooks/useDraftEditor';
import { useTranslation } from '../../hooks/useTranslation';
import { PickedValue } from '../PickedValue';
import { usePickerSheet } from '../usePickerSheet';
import { ResponseSearch } from './ResponseSearch';

export function LinkEditor({ field, label, value, isReadOnly, onChange, onFocus, onBlur }) {
  const { t } = useTranslation('swiss');
  const isMember = useDraftEditor().principal.type === 'member';
  const { sheetProps, openSheet, pickValue } = usePickerSheet({ onChange, onFocus, onBlur });

  if (!isMember && !value) {
    return <InlineMessage tone="neutral" icon="lock-closed" message={t('link.membersOnly')} />;
  }

  return (
    <>
      <PickedValue
        label={label}
        title={value?.title}
        placeholder={isReadOnly ? t('link.none') : t('link.choose')}
        clearLabel={t('clear', { label })}
        isReadOnly={isReadOnly || !isMember}
        onPress={openSheet}
        onClear={() => onChange(null)}
      />
      <Sheet title={label} hasList {...sheetProps}>
        <ResponseSearch
          formId={field.linkedFormId}
          selectedResponseId={value?.responseId}
          onSelect={pickValue}
        />
      </Sheet>
    </>
  );
}
