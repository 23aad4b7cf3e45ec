@font-face {
  font-family: Inter-Light;
  src: url('../../assets/fonts/Inter-Light.ttf');
}

@font-face {
  font-family: Inter-Regular;
  src: url('../../assets/fonts/Inter-Regular.ttf');
}

@font-face {
  font-family: Inter-Medium;
  src: url('../../assets/fonts/Inter-Medium.ttf');
}

@font-face {
  font-family: Inter-SemiBold;
  src: url('../../assets/fonts/Inter-SemiBold.ttf');
}

@font-face {
  font-family: Inter-Bold;
  src: url('../../assets/fonts/Inter-Bold.ttf');
}

@font-face {
  font-family: MaterialCommunityIcons;
  src: url('react-native-vector-icons/Fonts/MaterialCommunityIcons.ttf');
}

:root {
  color-scheme: light dark;
  -webkit-font-smoothing: antialiased;
}

body {
  display: grid;
  height: 100dvh;
  margin: 0;
  place-items: center;
  background: color-mix(in srgb, Canvas 88%, CanvasText);
}

/* A phone draws neither scroll bars nor a focus ring around a text input. */
* {
  scrollbar-width: none;
}

input,
textarea {
  outline: none;
}

/* A multiline input grows with its text, as it does on a phone. */
textarea {
  field-sizing: content;
}

#phone {
  position: relative;
  width: 100vw;
  height: 100dvh;
  overflow: clip;
}

#app {
  display: flex;
  flex-direction: column;
  height: 100%;
}

#status-bar {
  position: absolute;
  inset: 0 0 auto;
  display: flex;
  align-items: center;
  justify-content: space-between;
  height: 48px;
  padding: 0 28px 0 34px;
  font: 15px Inter-SemiBold;
  pointer-events: none;
}

#status-bar select {
  field-sizing: content;
  max-width: 60%;
  border: 0;
  background: none;
  font: 12px Inter-Medium;
  pointer-events: auto;
}

#status-bar option {
  background: Canvas;
}

@media (width > 500px) {
  #phone {
    width: 390px;
    height: min(844px, 100dvh - 32px);
    border-radius: 44px;
  }
}
