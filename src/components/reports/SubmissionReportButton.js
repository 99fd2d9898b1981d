import { useSelector } from 'react-redux';
import { selectReceipt } from '../../store/receiptsSlice';
import { ReportButton } from './ReportButton';

/** Offers the PDF of `draft`, which a member or an anonymous respondent has just sent. */
export function SubmissionReportButton({ draft, responseId }) {
  const { id, principal, formTitle, title } = draft;
  const receipt = useSelector(state => selectReceipt(state, id));
  if (!receipt && principal.type !== 'member') {
    return null;
  }
  const source = receipt ? { receipt } : { principal, responseId };
  return <ReportButton variant="outline" source={source} formTitle={formTitle} title={title} />;
}
