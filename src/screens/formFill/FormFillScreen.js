import { resolveFieldPath } from '@constata/core';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useEffectEvent } from 'react';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { FadeInView, Screen } from '../../components';
import { ExpiryNotice, LiveBar, MergeConflictNotice } from '../../components/live';
import { RecipientBanner } from '../../components/publicForm/RecipientBanner';
import { useDraftEditor } from '../../hooks/useDraftEditor';
import { selectSubmission } from '../../store/submissionsSlice';
import { ErrorCountNotice, SaveFailureNotice, SubmissionNotice } from './DraftNotices';
import { FormFillHeader } from './FormFillHeader';
import { SectionActions } from './SectionActions';
import { SectionFields } from './SectionFields';
import { SectionTabs } from './SectionTabs';
import { TableRowsProvider } from './TableRowsProvider';
import { useSectionNavigation } from './useSectionNavigation';
import { useSubmit } from './useSubmit';
import { VersionChangeNotice } from './VersionChangeNotice';

/**
 * Route params: `draftId`, and optionally the `focusFieldPath` of a field or cell to show, or
 * `isSubmitRequested`.
 */
export function FormFillScreen(props) {
  return (
    <TableRowsProvider>
      <FormContent {...props} />
    </TableRowsProvider>
  );
}

function FormContent({ navigation, route }) {
  const { draftId, focusFieldPath, isSubmitRequested } = route.params;
  const { form, principal } = useDraftEditor();
  const { sectionId, scrollTarget, showSection, showField } = useSectionNavigation();
  const { submitDraft, isSubmitting, errorPaths } = useSubmit(showField);

  // Clearing the param lets the same field be requested again.
  const consumeFocusRequest = useEffectEvent(fieldPath => {
    navigation.setParams({ focusFieldPath: undefined });
    // Opening the draft can have moved it to a form version without that field.
    if (resolveFieldPath(form, fieldPath)) {
      showField(fieldPath);
    }
  });
  useEffect(() => {
    if (focusFieldPath) {
      consumeFocusRequest(focusFieldPath);
    }
  }, [focusFieldPath]);

  const consumeSubmitRequest = useEffectEvent(() => {
    navigation.setParams({ isSubmitRequested: undefined });
    submitDraft();
  });
  useEffect(() => {
    if (isSubmitRequested) {
      consumeSubmitRequest();
    }
  }, [isSubmitRequested]);

  // A queued draft can be delivered while the user is reading it.
  const isSent = useSelector(state => selectSubmission(state, draftId).phase === 'sent');
  useFocusEffect(
    useCallback(() => {
      if (isSent) {
        navigation.replace('Confirmation', { draftId });
      }
    }, [isSent, navigation, draftId]),
  );

  const header = (
    <>
      <FormFillHeader isSubmitting={isSubmitting} onSubmit={submitDraft} />
      {principal.type === 'anonymous' && <RecipientBanner instanceHost={principal.instanceHost} />}
      <LiveBar draftId={draftId} />
      <ExpiryNotice draftId={draftId} />
      <MergeConflictNotice draftId={draftId} />
      <SaveFailureNotice />
      <SubmissionNotice />
      <VersionChangeNotice />
    </>
  );

  return (
    <Screen header={header} isScrollable={false}>
      <SectionTabs sectionId={sectionId} errorPaths={errorPaths} onSelect={showSection} />
      <ErrorCountNotice count={errorPaths.length} onShow={() => showField(errorPaths[0])} />
      <FadeInView contentKey={sectionId} style={styles.section}>
        <SectionFields key={sectionId} sectionId={sectionId} scrollTarget={scrollTarget} />
      </FadeInView>
      <SectionActions sectionId={sectionId} onSelectSection={showSection} />
    </Screen>
  );
}

const styles = StyleSheet.create({ section: { flex: 1 } });
