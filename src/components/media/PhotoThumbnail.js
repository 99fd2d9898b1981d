import { useAttachmentUri } from '../../hooks/useAttachmentUri';
import { Icon } from '../Icon';
import { Spinner } from '../Spinner';
import { AnnotatedPhoto } from './AnnotatedPhoto';

/** Fills its parent with a photo or signature, downloading it if it is not on this phone. */
export function PhotoThumbnail({ scope, attachment, resizeMode = 'cover' }) {
  const { status, uri } = useAttachmentUri(scope, attachment);
  if (status === 'failed') {
    return <Icon name="cloud-offline-outline" size={26} color="secondaryText" />;
  }
  return uri ? (
    <AnnotatedPhoto uri={uri} photo={attachment} resizeMode={resizeMode} />
  ) : (
    <Spinner />
  );
}
