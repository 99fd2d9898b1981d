import { Fragment } from 'react';
import { View } from 'react-native';
import { Badge, Divider, Text, Touchable } from '../../components';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useTranslation } from '../../hooks/useTranslation';
import { makeStyles } from '../../theme/makeStyles';
import { HighlightedText } from './HighlightedText';

/** `describeRecord` returns the `title`, `subtitle` and optional `badge` of a record. */
export function SuggestionList({ records, query, describeRecord, onPick }) {
  const styles = useStyles();
  const { t } = useTranslation('swiss');
  const summary = t('suggestions', { count: records.length });
  useAnnouncement(summary);

  return (
    <View role="group" aria-label={summary} style={styles.list}>
      {records.map((record, index) => {
        const { title, subtitle, badge } = describeRecord(record);
        return (
          <Fragment key={[title, subtitle, badge].join()}>
            {index > 0 && <Divider />}
            <Touchable
              aria-label={`${title}, ${subtitle}`}
              style={styles.row}
              onPress={() => onPick(record)}
            >
              <View style={styles.texts}>
                <HighlightedText text={title} query={query} />
                <Text variant="caption">{subtitle}</Text>
              </View>
              {Boolean(badge) && <Badge tone="neutral" label={badge} />}
            </Touchable>
          </Fragment>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles(({ sizes, spacing }) => ({
  list: { marginVertical: -spacing.sm },
  row: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xs,
    paddingVertical: 6,
  },
  texts: { flex: 1 },
}));
