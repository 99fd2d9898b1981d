export { ExpiryNotice } from './ExpiryNotice';
export { LiveBar } from './LiveBar';
export { LiveFieldBadge } from './LiveFieldBadge';
export { MergeConflictNotice } from './MergeConflictNotice';
export { useLiveFocus } from './useLiveFocus';
export { useLiveHeaderAction } from './useLiveHeaderAction';
export { useLiveSubmitConfirmation } from './useLiveSubmitConfirmation';
