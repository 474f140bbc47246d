@font-face {
  font-family: Ionicons;
  src: url('@react-native-vector-icons/ionicons/fonts/Ionicons.ttf');
  font-display: block;
}

html,
body,
#root {
  display: flex;
  flex-direction: column;
  height: 100%;
  margin: 0;
  overflow: hidden;
}

/* The theme's background, for the moment before the app paints. */
html {
  background: light-dark(#faf7f2, #14131a);
}

/* As on a phone. Otherwise the chart shrinks, and cuts a dot at 0% in half. */
svg {
  flex-shrink: 0;
}
