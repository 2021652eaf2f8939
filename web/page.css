@font-face {
  font-family: NotoSans_400Regular;
  src: url('@expo-google-fonts/noto-sans/400Regular/NotoSans_400Regular.ttf');
}

@font-face {
  font-family: NotoSans_500Medium;
  src: url('@expo-google-fonts/noto-sans/500Medium/NotoSans_500Medium.ttf');
}

@font-face {
  font-family: NotoSans_700Bold;
  src: url('@expo-google-fonts/noto-sans/700Bold/NotoSans_700Bold.ttf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
  overscroll-behavior: none;
}

#root {
  display: flex;
  flex-direction: column;
}

#splash {
  position: fixed;
  inset: 0;
  background: black url('./icon.svg') center / 96px no-repeat;
}
