import { FlashList } from '@shopify/flash-list';
import { memo, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { Chip, ProgressBar, Text } from '../../components';
import { summarizeSections } from '../../controllers/formFill/summarizeSections';
import { useEditorState } from '../../hooks/useEditorState';
import { useLocalizeText } from '../../hooks/useLocalizeText';
import { makeStyles } from '../../theme/makeStyles';
import { useScrollToIndex } from './useScrollToIndex';

const DRAW_DISTANCE = 150;
const NO_SCROLL_ANCHOR = { disabled: true };
const STATUS_ICONS = {
  complete: { icon: 'checkmark-circle', iconColor: 'success' },
  invalid: { icon: 'alert-circle', iconColor: 'error' },
};

// The list measures the last tab too narrow if its label can wrap.
const preventWrapping = text => text.replaceAll(' ', '\u00a0');

const SectionTab = memo(
  ({ id, title, status, answeredCount, fieldCount, isSelected, onSelect }) => {
    const { t } = useTranslation('formFill');
    const name = useLocalizeText()(title);
    return (
      <Chip
        label={preventWrapping(isSelected ? `${name} ${answeredCount}/${fieldCount}` : name)}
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
  const isMotionReduced = useReducedMotion();
  const sections = useEditorState(editor => summarizeSections(editor, errorPaths));
  const progress = useEditorState(editor => editor.getOutline().progress);
  const { width } = useWindowDimensions();
  // A rotation can move the selected tab out of view.
  const scrollRequest = useMemo(() => ({ sectionId, width }), [sectionId, width]);
  const scrollProps = useScrollToIndex(scrollRequest, {
    index: sections.findIndex(({ id }) => id === sectionId),
    viewPosition: 0.5,
    animated: !isMotionReduced,
  });

  const renderTab = ({ item }) => (
    <SectionTab {...item} isSelected={item.id === sectionId} onSelect={onSelect} />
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
      <FlashList
        role="tablist"
        horizontal
        data={sections}
        drawDistance={DRAW_DISTANCE}
        keyExtractor={({ id }) => id}
        renderItem={renderTab}
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={NO_SCROLL_ANCHOR}
        contentContainerStyle={styles.tabs}
        {...scrollProps}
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
  tabs: { paddingHorizontal: spacing.sm },
  progress: { height: 4, borderRadius: 0, backgroundColor: colors.border },
}));
