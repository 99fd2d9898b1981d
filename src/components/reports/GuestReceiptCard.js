import { getPrincipalKey } from '@constata/core';
import { useSelector } from 'react-redux';
import { selectReceipt } from '../../store/receiptsSlice';
import { ReceiptCard } from './ReceiptCard';

/** The copy of the session participant `principal`. A participating member has none. */
export function GuestReceiptCard({ principal }) {
  const receipt = useSelector(state => selectReceipt(state, getPrincipalKey(principal)));
  return receipt ? <ReceiptCard receipt={receipt} /> : null;
}
