import { findListItem, formatValue, isAttachmentField, localizeText } from '@constata/core';
import { StyleSheet } from 'react-native';
import { useTranslation } from '../../hooks/useTranslation';
import { InlineMessage } from '../InlineMessage';
import { AreaOutline } from '../location/AreaOutline';
import { AttachmentList } from '../media/AttachmentList';
import { Text } from '../Text';
import { ChoiceBadge } from './ChoiceBadge';
import { ReviewRow } from './ReviewRow';
import { SignatureView } from './SignatureView';

/** The read-only `value` of `field`. `rowProps` are ReviewRow's. */
export function AnswerRow({ field, value, listsById, scope, isOutdated, ...rowProps }) {
  const { t, i18n } = useTranslation('review');
  const label = localizeText(field.label, i18n.language);

  if (field.type === 'signature') {
    return (
      <ReviewRow label={label} {...rowProps}>
        {value.map(attachment => (
          <SignatureView key={attachment.id} scope={scope} attachment={attachment} />
        ))}
        {isOutdated && <InlineMessage message={t('signature.outdated')} />}
      </ReviewRow>
    );
  }
  if (isAttachmentField(field)) {
    return (
      <ReviewRow label={label} {...rowProps}>
        <AttachmentList scope={scope} fieldType={field.type} label={label} attachments={value} />
      </ReviewRow>
    );
  }

  const item = field.type === 'reflist' && findListItem(listsById[field.listId], value);
  if (item?.severity) {
    return <ReviewRow label={label} value={<ChoiceBadge item={item} />} {...rowProps} />;
  }
  const text = (
    <Text weight="medium" style={styles.text}>
      {formatValue(field, value, { language: i18n.language, listsById })}
      {value.isUnverified && <Text variant="caption">{` · ${t('unverified')}`}</Text>}
    </Text>
  );
  return (
    <ReviewRow label={label} value={text} {...rowProps}>
      {field.type === 'area' && <AreaOutline area={value} width={200} height={120} />}
    </ReviewRow>
  );
}

const styles = StyleSheet.create({ text: { flexShrink: 1 } });
