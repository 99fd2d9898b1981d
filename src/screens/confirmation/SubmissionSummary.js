import { localizeText } from '@constata/core';
import { Card, Divider, ListRow } from '../../components';
import { getDraftTitle } from '../../components/drafts/getDraftTitle';
import { useInstanceName } from '../../hooks/useInstanceName';
import { useTranslation } from '../../hooks/useTranslation';

/** Says what was submitted and to whom. */
export function SubmissionSummary({ draft }) {
  const { language } = useTranslation().i18n;
  const { instanceHost } = draft.principal;
  const instanceName = useInstanceName(instanceHost);
  return (
    <Card isPadded={false}>
      <ListRow
        icon="document-text-outline"
        title={getDraftTitle(draft, language)}
        subtitle={draft.title && localizeText(draft.formTitle, language)}
      />
      <Divider />
      <ListRow icon="business-outline" title={instanceName} subtitle={instanceHost} />
    </Card>
  );
}
