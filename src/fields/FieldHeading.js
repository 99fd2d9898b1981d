import { memo } from 'react';
import { View } from 'react-native';
import { Badge, Icon, Text } from '../components';
import { LiveFieldBadge } from '../components/live';
import { useDraftEditor } from '../hooks/useDraftEditor';
import { useLocalizeText } from '../hooks/useLocalizeText';
import { useTranslation } from '../hooks/useTranslation';
import { makeStyles } from '../theme/makeStyles';

const REQUIRED_MARK = '\u00a0*';
const ICON_CIRCLE_SIZE = 30;

/** The top of a field card: the type icon, which fills once answered, the label and the hint. */
export const FieldHeading = memo(({ field, fieldPath, icon, isAnswered }) => {
  const styles = useStyles();
  const { t } = useTranslation('fields');
  const localizeText = useLocalizeText();
  const { draftId } = useDraftEditor();
  const label = localizeText(field.label);

  return (
    <View style={styles.heading}>
      <View style={styles.labelRow}>
        <View style={[styles.iconCircle, isAnswered && styles.answered]}>
          <Icon name={icon} size={16} color={isAnswered ? 'onPrimary' : 'primary'} />
        </View>
        <Text
          role="heading"
          aria-level={2}
          aria-label={field.required ? t('requiredLabel', { label }) : undefined}
          variant="label"
          style={styles.label}
        >
          {label}
          {field.required && (
            <Text variant="label" color="error">
              {REQUIRED_MARK}
            </Text>
          )}
        </Text>
        <LiveFieldBadge draftId={draftId} fieldPath={fieldPath} />
      </View>
      {Boolean(field.hint) && <Text variant="secondary">{localizeText(field.hint)}</Text>}
      {field.isSessionHostOnly && (
        <Badge tone="neutral" icon="lock-closed" label={t('hostOnly')} style={styles.badge} />
      )}
    </View>
  );
});

const useStyles = makeStyles(({ colors, radii, spacing }) => ({
  heading: { gap: spacing.sm },
  labelRow: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  iconCircle: {
    width: ICON_CIRCLE_SIZE,
    height: ICON_CIRCLE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.primaryTint,
  },
  answered: { backgroundColor: colors.primary },
  label: { flex: 1 },
  badge: { alignSelf: 'flex-start' },
}));
