@font-face {
  font-family: PlusJakartaSans-Medium;
  src: url('../../frontend/src/assets/fonts/PlusJakartaSans-Medium.ttf');
}

@font-face {
  font-family: PlusJakartaSans-Bold;
  src: url('../../frontend/src/assets/fonts/PlusJakartaSans-Bold.ttf');
}

@font-face {
  font-family: PlusJakartaSans-ExtraBold;
  src: url('../../frontend/src/assets/fonts/PlusJakartaSans-ExtraBold.ttf');
}

body {
  margin: 0;
  height: 100vh;
}

#phone {
  display: flex;
  height: 100%;
  overflow: clip;
}

#alerts {
  display: none;
}

/* A phone draws no focus outline around a text input and no scroll bar. */
input,
textarea {
  outline: none;
}

* {
  scrollbar-width: none;
}

/* The stand-ins for the system's pickers. */
input[type='date'],
input[type='time'] {
  min-height: 44px;
  padding: 0 12px;
  border: 1px solid #8a919e;
  border-radius: 14px;
  font: 15px PlusJakartaSans-Medium;
}

/* A multiline input grows with its text on a phone. */
textarea {
  field-sizing: content;
}

/* A phone keeps the layout of a covered screen. Without it, FlashList mounts every row. */
#phone [aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

/* In a wide window the body is the phone, so that modals, which attach to it, stay inside it. */
@media (min-width: 820px) {
  html {
    background: #dde3df;
  }

  body {
    width: 390px;
    height: min(844px, 100vh - 48px);
    margin: 24px 0 0 calc(50vw - 390px);
    transform: scale(1);
  }

  body > div,
  body > div > div {
    border-radius: 32px;
    overflow: hidden;
  }

  #alerts {
    display: block;
    position: absolute;
    top: 0;
    left: 414px;
    width: 366px;
    height: 100%;
    overflow-y: auto;
  }
}
