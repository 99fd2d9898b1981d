import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useInstanceName } from '../../hooks/useInstanceName';
import { useServices } from '../../hooks/useServices';
import { useTranslation } from '../../hooks/useTranslation';
import { formatDay } from '../../i18n/timeFormats';
import { Card } from '../Card';
import { getDraftTitle } from '../drafts/getDraftTitle';
import { InlineMessage } from '../InlineMessage';
import { ListRow } from '../ListRow';
import { ReportButton } from './ReportButton';

const POLL_INTERVAL_MS = 5000;

/** Checks the receipt once, and then regularly while it `isPending`. */
function useReceiptRefresh(receiptId, isPending) {
  const { adapters, receipts } = useServices();
  useEffect(() => {
    const refreshReceipt = () => receipts.refreshReceipt(receiptId).catch(adapters.logger.logError);
    refreshReceipt();
    const timer = isPending ? setInterval(refreshReceipt, POLL_INTERVAL_MS) : undefined;
    return () => clearInterval(timer);
  }, [adapters, isPending, receiptId, receipts]);
}

/** The copy behind `receipt`: not submitted yet, ready to save, or no longer available. */
export function ReceiptCard({ receipt, trailing }) {
  const { id, instanceHost, formTitle, title, createdAt, submittedAt, isRevoked } = receipt;
  const { t, i18n } = useTranslation('sent');
  const instanceName = useInstanceName(instanceHost);
  const isPending = !submittedAt && !isRevoked;
  useReceiptRefresh(id, isPending);

  return (
    <Card isPadded={false}>
      <ListRow
        icon="document-text-outline"
        tone={isRevoked ? 'neutral' : 'primary'}
        title={getDraftTitle(receipt, i18n.language)}
        subtitle={`${instanceName} · ${formatDay(submittedAt ?? createdAt)}`}
        trailing={trailing}
      />
      <View style={styles.status}>
        {isPending && (
          <InlineMessage tone="primary" icon="time-outline" message={t('receipts.pending')} />
        )}
        {isRevoked && <InlineMessage tone="warning" message={t('report.errors.receiptRevoked')} />}
        {!isPending && !isRevoked && (
          <ReportButton variant="tinted" source={{ receipt }} formTitle={formTitle} title={title} />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({ status: { paddingHorizontal: 14, paddingBottom: 14 } });
