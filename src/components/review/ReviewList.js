import { isPathWithin } from '@constata/core';
import { useState } from 'react';
import { useTranslation } from '../../hooks/useTranslation';
import { makeStyles } from '../../theme/makeStyles';
import { Badge } from '../Badge';
import { Button } from '../Button';
import { EmptyState } from '../EmptyState';
import { List } from '../List';
import { SectionHeading } from '../SectionHeading';
import { AnswerRow } from './AnswerRow';
import { buildReviewItems } from './buildReviewItems';
import { ChoiceBadge } from './ChoiceBadge';
import { ReviewRow } from './ReviewRow';

// More would push the defects off the first screen of a half-filled form.
const COLLAPSED_ERROR_COUNT = 5;

/**
 * A dense, read-only summary of the visible `values`, with `errors` (of validateResponse) and defects
 * first. `scope` locates the media; `onSelectField(fieldPath)` makes the rows pressable.
 */
export function ReviewList({
  form,
  values,
  listsById,
  scope,
  errors = [],
  outdatedSignaturePaths = [],
  onSelectField,
}) {
  const styles = useStyles();
  const { t, i18n } = useTranslation('review');
  const [maxErrorCount, setMaxErrorCount] = useState(COLLAPSED_ERROR_COUNT);
  const items = buildReviewItems({
    form,
    values,
    listsById,
    errors,
    maxErrorCount,
    t,
    language: i18n.language,
  });

  function renderItem({ item }) {
    const { fieldPath, label, caption, isFirst, isLast } = item;
    const rowProps = {
      isFirst,
      isLast,
      onPress: onSelectField && (() => onSelectField(fieldPath)),
    };
    switch (item.type) {
      case 'heading':
        return <SectionHeading title={item.title} badge={item.badge} style={styles.heading} />;
      case 'showAllErrors':
        return (
          <Button
            variant="text"
            isCompact
            label={t('showAll', { number: errors.length })}
            onPress={() => setMaxErrorCount(Infinity)}
          />
        );
      case 'error': {
        const badge = <Badge tone="error" label={t([`issues.${item.code}`, 'issues.invalid'])} />;
        return <ReviewRow label={label} caption={caption} value={badge} {...rowProps} />;
      }
      case 'defect':
        return (
          <ReviewRow
            label={label}
            caption={caption}
            value={<ChoiceBadge item={item.listItem} />}
            {...rowProps}
          />
        );
      case 'tableRow':
        return <ReviewRow label={label} isHeading isFirst={isFirst} isLast={isLast} />;
      default:
        return (
          <AnswerRow
            key={fieldPath}
            field={item.field}
            value={item.value}
            listsById={listsById}
            scope={scope}
            isOutdated={outdatedSignaturePaths.some(path => isPathWithin(path, fieldPath))}
            {...rowProps}
          />
        );
    }
  }

  if (items.length === 0) {
    return <EmptyState icon="reader-outline" title={t('empty.title')} hint={t('empty.hint')} />;
  }
  return (
    <List
      testID="review-list"
      tabIndex={0}
      data={items}
      keyExtractor={item => item.key}
      getItemType={item => item.type}
      renderItem={renderItem}
    />
  );
}

const useStyles = makeStyles(({ spacing }) => ({
  heading: { paddingTop: spacing.lg, paddingBottom: spacing.sm },
}));
