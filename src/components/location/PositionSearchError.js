import { useTranslation } from '../../hooks/useTranslation';
import { InlineMessage } from '../InlineMessage';
import { PermissionNotice } from '../media/PermissionNotice';

/** Explains why `search`, the result of usePositionSearch, found no position. */
export function PositionSearchError({ search: { permissionStatus, errorCode } }) {
  const { t } = useTranslation('location');
  if (permissionStatus === 'denied' || errorCode === 'permissionDenied') {
    return <PermissionNotice permission="location" />;
  }
  return errorCode ? <InlineMessage tone="warning" message={t(`position.${errorCode}`)} /> : null;
}
