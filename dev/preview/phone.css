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
