@font-face {
  font-family: MaterialDesignIcons;
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

#root {
  display: flex;
}

/* A phone's scroll indicators take no width. */
* {
  scrollbar-width: none;
}

/*
 * A page cannot set env(safe-area-inset-*), so pad the element on which
 * react-native-safe-area-context measures those values.
 */
body > div[style*='safe-area-inset-top'] {
  padding-top: 47px !important;
  padding-bottom: 34px !important;
}

/*
 * A covered screen keeps its layout on a phone. Here react-native-screens removes it, and FlashList
 * would measure rows of zero height and render all of them.
 */
div[style*='display: none']:has(> [aria-hidden='true']) {
  display: flex !important;
  visibility: hidden;
}

#status-bar,
#home-indicator {
  position: fixed;
  z-index: 2147483647;
  pointer-events: none;
}

#status-bar {
  inset: 0 0 auto;
  display: flex;
  align-items: center;
  justify-content: space-between;
  height: 47px;
  padding: 0 26px;
  color: #fff;
}

/* Generated content keeps the status bar's text out of test locators. */
#status-bar::before {
  content: attr(data-time);
  font:
    600 15px -apple-system,
    Roboto,
    sans-serif;
}

#status-bar::after {
  content: attr(data-icons);
  font: 16px MaterialDesignIcons;
  letter-spacing: 3px;
}

#home-indicator {
  inset: auto calc(50% - 67px) 8px;
  height: 5px;
  border-radius: 3px;
  background: rgb(128 134 144 / 60%);
}
