import { Avatar } from '../Avatar';

/** `joinIndex` gives a participant the same colour on every phone. */
export function ParticipantAvatar({ participant, ...props }) {
  return <Avatar name={participant.displayName} colorIndex={participant.joinIndex} {...props} />;
}
