export { LiveBar } from './LiveBar';
export { LiveFieldBadge } from './LiveFieldBadge';
export { useLiveFocus } from './useLiveFocus';
export { useLiveHeaderAction } from './useLiveHeaderAction';
export { useLiveSubmitConfirmation } from './useLiveSubmitConfirmation';
