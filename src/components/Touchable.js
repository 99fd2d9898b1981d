import { useTheme } from '@rneui/themed';
import { Pressable } from 'react-native';

/** A Pressable with the button role and the app's pressed and disabled states. */
export function Touchable({ role = 'button', isDisabled = false, style, ...props }) {
  const { opacities } = useTheme().theme;
  return (
    <Pressable
      role={role}
      disabled={isDisabled}
      style={({ pressed }) => [
        isDisabled && { opacity: opacities.disabled },
        style,
        pressed && { opacity: opacities.pressed },
      ]}
      {...props}
    />
  );
}
