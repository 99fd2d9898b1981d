import { useSelector } from 'react-redux';
import { getSessionReceiptId, selectReceipt } from '../../store/receiptsSlice';
import { ReceiptCard } from './ReceiptCard';

/** The copy that `principal` gets as a participant of the session `sessionId`. */
export function SessionReceiptCard({ principal, sessionId }) {
  const receiptId = getSessionReceiptId(principal, sessionId);
  const receipt = useSelector(state => selectReceipt(state, receiptId));
  return receipt ? <ReceiptCard receipt={receipt} /> : null;
}
