import { findCompanyQueryError } from '@constata/core';
import { useTranslation } from '../../hooks/useTranslation';
import { LookupEditor } from './LookupEditor';

function describeCompany({ uid, name, legalForm, city }) {
  return {
    title: name,
    subtitle: [legalForm, [uid, city].filter(Boolean).join(' · ')].filter(Boolean).join('\n'),
    editText: name,
  };
}

export function CompanyEditor(props) {
  const { t } = useTranslation('swiss');
  const errorCode = findCompanyQueryError(props.value?.text ?? '');

  return (
    <LookupEditor
      directory="companies"
      describeRecord={describeCompany}
      isSearchable={errorCode === null}
      // An incomplete UID is reported only once the field is left.
      typingError={errorCode === 'uidInvalid' ? t('errors.uidInvalid') : undefined}
      {...props}
    />
  );
}
