import { Dimensions, StyleSheet, Text, TextInput } from 'react-native';

function scaleTextProps(props, fontScale) {
  const { allowFontScaling = true, maxFontSizeMultiplier, style } = props;
  const { fontSize, lineHeight } = StyleSheet.flatten(style);
  if (!allowFontScaling || !fontSize) {
    return props;
  }
  const scale = Math.min(fontScale, maxFontSizeMultiplier || fontScale);
  const scaledStyle = { fontSize: fontSize * scale, lineHeight: lineHeight && lineHeight * scale };
  return { ...props, style: [style, scaledStyle] };
}

/** Applies the OS text size `fontScale` as React Native does. react-native-web has no such setting. */
export function simulateFontScale(fontScale) {
  for (const component of [Text, TextInput]) {
    const { render } = component;
    component.render = (props, ref) => render(scaleTextProps(props, fontScale), ref);
  }

  function reportFontScale() {
    Dimensions.get('window').fontScale = fontScale;
  }
  reportFontScale();
  Dimensions.addEventListener('change', reportFontScale);
}
