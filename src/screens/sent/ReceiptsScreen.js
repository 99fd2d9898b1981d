import { useSelector } from 'react-redux';
import {
  EmptyState,
  Header,
  IconButton,
  OfflineBanner,
  Screen,
  showToast,
  useConfirm,
} from '../../components';
import { ReceiptCard } from '../../components/reports/ReceiptCard';
import { useServices } from '../../hooks/useServices';
import { useTranslation } from '../../hooks/useTranslation';
import { selectReceipts } from '../../store/receiptsSlice';
import { CenteredContent } from './CenteredContent';

/** The copies of public forms, and of live sessions that someone else hosted. */
export function ReceiptsScreen() {
  const { t } = useTranslation('sent');
  const services = useServices();
  const confirm = useConfirm();
  const receipts = useSelector(selectReceipts);

  async function confirmRemoval(receiptId) {
    const isConfirmed = await confirm({
      title: t('receipts.removeTitle'),
      message: t('receipts.removeMessage'),
      confirmLabel: t('receipts.removeConfirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await services.receipts.deleteReceipt(receiptId).catch(error => {
        services.adapters.logger.logError(error);
        showToast({ tone: 'error', message: t('receipts.removeFailed') });
      });
    }
  }

  const header = (
    <>
      <Header title={t('receipts.title')} />
      <OfflineBanner message={t('report.offline')} />
    </>
  );
  return (
    <Screen header={header}>
      {receipts.length === 0 && (
        <CenteredContent>
          <EmptyState
            icon="documents-outline"
            title={t('receipts.empty.title')}
            hint={t('receipts.empty.hint')}
          />
        </CenteredContent>
      )}
      {receipts.map(receipt => (
        <ReceiptCard
          key={receipt.id}
          receipt={receipt}
          trailing={
            <IconButton
              icon="trash-outline"
              label={t('receipts.remove')}
              onPress={() => confirmRemoval(receipt.id)}
            />
          }
        />
      ))}
    </Screen>
  );
}
