import {
  getCoveredValues,
  getVisibleValues,
  listAnswers,
  listSignatures,
  validateResponse,
} from '@constata/core';
import { Banner, Button, Header, Screen } from '../../components';
import { ReviewList } from '../../components/review/ReviewList';
import { useDraftEditor } from '../../hooks/useDraftEditor';
import { useCanSubmitDraft, useDraftProperty } from '../../hooks/useDraftProperty';
import { useEditorState } from '../../hooks/useEditorState';
import { useLocalizeText } from '../../hooks/useLocalizeText';
import { useTranslation } from '../../hooks/useTranslation';

/** Reviews the draft, or with the route param `signaturePath` only the answers that it covers. */
export function ReviewScreen({ navigation, route }) {
  const { draftId, signaturePath } = route.params;
  const { t } = useTranslation('review');
  const localizeText = useLocalizeText();
  const { form, listsById, principal } = useDraftEditor();
  const values = useEditorState(editor => editor.getValues());
  const subtitle = useDraftProperty('title') || localizeText(form.title);
  const canSubmit = useCanSubmitDraft();
  const listProps = { form, listsById, scope: { principal, draftId } };

  if (signaturePath) {
    return (
      <Screen isScrollable={false} header={<Header title={t('signedTitle')} subtitle={subtitle} />}>
        <ReviewList {...listProps} values={getCoveredValues(form, values, signaturePath)} />
      </Screen>
    );
  }

  const errors = validateResponse(form, values, { listsById });
  const outdatedSignatures = listSignatures(form, values).filter(signature => signature.isOutdated);
  const isComplete = errors.length === 0 && listAnswers(form, values).length > 0;
  const header = (
    <>
      <Header title={t('title')} subtitle={subtitle} />
      {isComplete && <Banner tone="success" message={t('complete')} />}
    </>
  );
  const footer = isComplete && canSubmit && (
    <Button
      label={t('formFill:submit')}
      onPress={() => navigation.popTo('FormFill', { draftId, isSubmitRequested: true })}
    />
  );
  return (
    <Screen isScrollable={false} header={header} footer={footer} hasFooterEdge>
      <ReviewList
        {...listProps}
        values={getVisibleValues(form, values)}
        errors={errors}
        outdatedSignaturePaths={outdatedSignatures.map(signature => signature.fieldPath)}
        onSelectField={focusFieldPath => navigation.popTo('FormFill', { draftId, focusFieldPath })}
      />
    </Screen>
  );
}
