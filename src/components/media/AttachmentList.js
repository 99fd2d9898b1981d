import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { makeStyles } from '../../theme/makeStyles';
import { MediaGrid } from './MediaGrid';
import { MediaTiles } from './MediaTiles';
import { VoicePlayer } from './VoicePlayer';

/** The read-only photos, videos or voice notes of one field, which is named `label`. */
export function AttachmentList({ scope, fieldType, label, attachments }) {
  const styles = useStyles();
  const navigation = useNavigation();

  if (fieldType === 'voice') {
    return (
      <View style={styles.voiceNotes}>
        {attachments.map((attachment, index) => (
          <VoicePlayer
            key={attachment.id}
            scope={scope}
            attachment={attachment}
            number={index + 1}
          />
        ))}
      </View>
    );
  }

  const openViewer = ({ id: attachmentId }) =>
    navigation.navigate('MediaViewer', { scope, fieldType, label, attachments, attachmentId });

  return (
    <MediaGrid>
      <MediaTiles
        scope={scope}
        fieldType={fieldType}
        attachments={attachments}
        onOpen={openViewer}
      />
    </MediaGrid>
  );
}

const useStyles = makeStyles(({ spacing }) => ({ voiceNotes: { gap: spacing.sm } }));
