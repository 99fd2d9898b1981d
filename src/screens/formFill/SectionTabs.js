import { memo } from 'react';
import { View } from 'react-native';
import { Chip, ProgressBar, Text } from '../../components';
import { summarizeSections } from '../../controllers/formFill/summarizeSections';
import { useEditorState } from '../../hooks/useEditorState';
import { useLocalizeText } from '../../hooks/useLocalizeText';
import { useTranslation } from '../../hooks/useTranslation';
import { makeStyles } from '../../theme/makeStyles';
import { TabStrip } from './TabStrip';

const STATUS_ICONS = {
  complete: { icon: 'checkmark-circle', iconColor: 'success' },
  invalid: { icon: 'alert-circle', iconColor: 'error' },
};

const SectionTab = memo(
  ({ ref, id, title, status, answeredCount, fieldCount, isSelected, onSelect }) => {
    const { t } = useTranslation('formFill');
    const name = useLocalizeText()(title);
    return (
      <Chip
        ref={ref}
        label={isSelected ? `${name} ${answeredCount}/${fieldCount}` : name}
        aria-label={t(`sectionStatus.${status}`, { name, answeredCount, fieldCount })}
        isSelected={isSelected}
        onPress={() => onSelect(id)}
        {...STATUS_ICONS[status]}
      />
    );
  },
);

/** One tab per visible section, above the form's progress. */
export function SectionTabs({ sectionId, errorPaths, onSelect }) {
  const styles = useStyles();
  const { t } = useTranslation('formList');
  const outline = useEditorState(editor => editor.getOutline());
  const sections = summarizeSections(outline, errorPaths);
  const { progress } = outline;

  const renderTab = (section, ref) => (
    <SectionTab
      key={section.id}
      ref={ref}
      {...section}
      isSelected={section.id === sectionId}
      onSelect={onSelect}
    />
  );

  if (sections.length <= 1) {
    return (
      <View style={[styles.bar, styles.progressOnly]}>
        <ProgressBar percent={progress} style={styles.insetProgress} />
        <Text
          variant="caption"
          weight="semiBold"
          color="primary"
          isTabular
          maxFontSizeMultiplier={1.4}
        >
          {t('draft.percent', { percent: progress })}
        </Text>
      </View>
    );
  }
  return (
    <View style={styles.bar}>
      <TabStrip
        tabs={sections}
        selectedIndex={sections.findIndex(({ id }) => id === sectionId)}
        renderTab={renderTab}
      />
      <ProgressBar percent={progress} style={styles.progress} />
    </View>
  );
}

const useStyles = makeStyles(({ colors, spacing }) => ({
  bar: { backgroundColor: colors.card },
  progressOnly: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: 6,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  insetProgress: { flex: 1 },
  progress: { height: 4, borderRadius: 0, backgroundColor: colors.border },
}));
