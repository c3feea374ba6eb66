@font-face {
  font-family: Inter;
  font-weight: 400;
  src: url(/fonts/Inter_400Regular.ttf);
}
@font-face {
  font-family: Inter;
  font-weight: 500;
  src: url(/fonts/Inter_500Medium.ttf);
}
@font-face {
  font-family: Inter;
  font-weight: 600;
  src: url(/fonts/Inter_600SemiBold.ttf);
}
@font-face {
  font-family: Inter;
  font-weight: 700;
  src: url(/fonts/Inter_700Bold.ttf);
}
@font-face {
  font-family: 'JetBrains Mono';
  src: url(/fonts/JetBrainsMono_400Regular.ttf);
}

html,
body,
#root {
  height: 100%;
}
body {
  overflow: hidden;
}
#root {
  display: flex;
}
textarea {
  field-sizing: content;
}
