@import '@fontsource/roboto/400.css';
@import '@fontsource/roboto/500.css';
@import '@fontsource/roboto/700.css';

@font-face {
  font-family: MaterialDesignIcons;
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

:root {
  --phone-width: 390px;
  --phone-height: min(844px, 100vh - 32px);
}

body {
  margin: 0;
  height: 100vh;
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 32px;
  background: light-dark(#d9dbe3, #000);
  font: 14px Roboto, sans-serif;
}

#phone {
  display: flex;
  width: var(--phone-width);
  height: var(--phone-height);
  border-radius: 28px;
  overflow: hidden;
  background: light-dark(#f9fafb, #0b0d12);
  /* Makes the frame the containing block of fixed elements. */
  transform: translateZ(0);
}

#phone * {
  scrollbar-width: none;
}

#phone input,
#phone textarea {
  outline: none;
}

#controls {
  width: 260px;
  max-height: 100vh;
  overflow-y: auto;
}

#controls fieldset {
  display: grid;
  gap: 6px;
  margin: 0 0 12px;
  border: 1px solid light-dark(#b6bac7, #262a35);
  border-radius: 12px;
}

/* In a phone-sized window the app fills the window. */
@media (max-width: 720px) {
  :root {
    --phone-width: 100vw;
    --phone-height: 100vh;
  }

  #phone {
    border-radius: 0;
  }

  #controls {
    display: none;
  }
}

/* A phone detaches the screens of inactive tabs; React Navigation's web build only covers them. */
#phone div[aria-hidden='true']:has([tabindex]) {
  visibility: hidden;
}

/* react-native-web ignores `thumbColor` while a switch is on. */
#phone div:has(> input[role='switch']) > div:nth-child(2) {
  background-color: #fff !important;
}

/* react-native-safe-area-context measures this element; give it a status bar and a home bar.
   Its insets start at the edges of the window. */
body > div[style*='safe-area-inset'] {
  --frame-margin: calc((100vh - var(--phone-height)) / 2);
  padding: calc(var(--frame-margin) + 32px) 0 calc(var(--frame-margin) + 16px) !important;
}

/* A covered screen keeps its layout on a phone. Without one, FlashList mounts every loaded row. */
#phone div[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}
