import { makeStyles } from '@rneui/themed';
import { FlashList } from '@shopify/flash-list';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { Chip, ProgressBar } from '../../components';
import { summarizeSections } from '../../controllers/formFill/summarizeSections';
import { useEditorState } from '../../hooks/useEditorState';
import { useLocalizeText } from '../../hooks/useLocalizeText';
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
export function SectionTabs({ sectionId, errorPathsByFieldId, onSelect }) {
  const styles = useStyles();
  const isMotionReduced = useReducedMotion();
  const sections = useEditorState(editor => summarizeSections(editor, errorPathsByFieldId));
  const progress = useEditorState(editor => editor.getOutline().progress);
  const scrollProps = useScrollToIndex(sectionId, {
    index: sections.findIndex(({ id }) => id === sectionId),
    viewPosition: 0.5,
    animated: !isMotionReduced,
  });

  const renderTab = ({ item }) => (
    <SectionTab {...item} isSelected={item.id === sectionId} onSelect={onSelect} />
  );

  return (
    <View style={styles.bar}>
      {sections.length > 1 && (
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
      )}
      <ProgressBar percent={progress} style={styles.progress} />
    </View>
  );
}

const useStyles = makeStyles(({ colors, spacing }) => ({
  bar: { backgroundColor: colors.card },
  tabs: { paddingHorizontal: spacing.sm },
  progress: { height: 4, borderRadius: 0, backgroundColor: colors.border },
}));
