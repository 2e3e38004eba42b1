@font-face {
  font-family: Poppins-Regular;
  src: url('../src/assets/fonts/Poppins-Regular.ttf');
}
@font-face {
  font-family: Poppins-Italic;
  src: url('../src/assets/fonts/Poppins-Italic.ttf');
}
@font-face {
  font-family: Poppins-SemiBold;
  src: url('../src/assets/fonts/Poppins-SemiBold.ttf');
}
@font-face {
  font-family: Poppins-Bold;
  src: url('../src/assets/fonts/Poppins-Bold.ttf');
}

body {
  display: grid;
  place-items: center;
  height: 100dvh;
  margin: 0;
  background: #d5d8dd;
  overflow: hidden;
}

#phone {
  display: flex;
  flex-direction: column;
  width: 100vw;
  height: 100dvh;
  overflow: clip;
}

/* A phone's scroll bars take no room. */
#phone * {
  scrollbar-width: none;
}

/* In a desktop window, the app is drawn at a phone's size. */
@media (min-width: 900px) {
  #phone {
    width: 390px;
    height: min(844px, 100dvh);
    border-radius: 24px;
  }
}

/* A phone keeps a covered screen laid out, so its list keeps its place. */
#phone [aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}
