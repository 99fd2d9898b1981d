@font-face {
  font-family: Inter-Regular;
  src: url('@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf');
}

@font-face {
  font-family: Inter-Medium;
  src: url('@expo-google-fonts/inter/500Medium/Inter_500Medium.ttf');
}

@font-face {
  font-family: Inter-SemiBold;
  src: url('@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf');
}

@font-face {
  font-family: Inter-Bold;
  src: url('@expo-google-fonts/inter/700Bold/Inter_700Bold.ttf');
}

@font-face {
  font-family: Ionicons;
  src: url('@react-native-vector-icons/ionicons/fonts/Ionicons.ttf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: clip;
  -webkit-font-smoothing: antialiased;
  -webkit-tap-highlight-color: transparent;
}

#root {
  display: flex;
}

/* A phone draws no focus ring around a text input. */
input,
textarea {
  outline: none;
}

.browser-session {
  inset: auto 0 0;
  display: flex;
  flex-direction: column;
  width: 100%;
  max-width: none;
  height: calc(100% - env(safe-area-inset-top) - 10px);
  max-height: none;
  padding: 0;
  border: 0;
  border-radius: 14px 14px 0 0;
  color-scheme: light dark;
  font: 14px Inter-SemiBold;

  &::backdrop {
    background: rgb(0 0 0 / 45%);
  }

  header {
    display: grid;
    grid-template-columns: 48px 1fr 48px;
    place-items: center;
  }

  button {
    width: 48px;
    height: 48px;
    border: 0;
    background: none;
    font: 26px Inter-Regular;
    cursor: pointer;
  }

  iframe {
    flex: 1;
    border: 0;
  }
}

/* A phone keeps the layout of a covered screen; react-native-screens removes it in a browser. */
div[style='display: none;']:has(> [aria-hidden='true']) {
  display: flex !important;
  content-visibility: hidden;
}
