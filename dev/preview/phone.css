@font-face {
  font-family: Poppins-Regular;
  src: url('../../src/assets/fonts/Poppins-Regular.ttf');
}

@font-face {
  font-family: Poppins-SemiBold;
  src: url('../../src/assets/fonts/Poppins-SemiBold.ttf');
}

@font-face {
  font-family: Poppins-Bold;
  src: url('../../src/assets/fonts/Poppins-Bold.ttf');
}

@font-face {
  font-family: MaterialIcons-Regular;
  src: url('@react-native-vector-icons/material-icons/fonts/MaterialIcons.ttf');
}

html {
  height: 100%;
  overflow: hidden;
}

/* The stack navigator scrolls the document instead of its screens when a
   screen is exactly as large as the body. The padding prevents that. */
body {
  height: 100%;
  margin: 0;
  padding-bottom: 1px;
  -webkit-font-smoothing: antialiased;
}

#root {
  display: flex;
  height: 100%;
  overflow: hidden;
}

body * {
  scrollbar-width: none;
}

body :is(input, textarea) {
  outline: none;
}

body [data-text-scaled] {
  font-size: var(--scaled-font-size) !important;
  line-height: var(--scaled-line-height) !important;
}

html.framed {
  display: flex;
  box-sizing: border-box;
  height: auto;
  min-height: 100%;
  gap: 56px;
  padding: 32px;
  align-items: center;
  justify-content: center;
  overflow: auto;
  background: light-dark(#dfe4ea, #22262b);
  color-scheme: light dark;
}

/* The body is the phone's screen. Modals are fixed-position children of the
   body, so paint containment confines them to it. */
html.framed body {
  flex: none;
  width: 390px;
  height: 844px;
  contain: paint;
  border-radius: 48px;
  background: #0b0c0e;
  box-shadow: 0 0 0 10px #0b0c0e, 0 0 0 12px #4a5058, 0 24px 60px #0006;
  color-scheme: light;
}

/* The camera cut-out and the home indicator. */
html.framed body::before,
html.framed body::after {
  content: '';
  position: fixed;
  left: 50%;
  z-index: 10000;
  translate: -50%;
  border-radius: 16px;
  pointer-events: none;
}

html.framed body::before {
  top: 10px;
  width: 112px;
  height: 30px;
  background: #0b0c0e;
}

html.framed body::after {
  bottom: 9px;
  width: 134px;
  height: 5px;
  background: #80808099;
}
