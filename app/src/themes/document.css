@font-face {
  font-family: NotoSans-Regular;
  src: url('../assets/fonts/NotoSans-Regular.ttf');
  font-display: swap;
}

@font-face {
  font-family: NotoSans-Medium;
  src: url('../assets/fonts/NotoSans-Medium.ttf');
  font-display: swap;
}

@font-face {
  font-family: NotoSans-Bold;
  src: url('../assets/fonts/NotoSans-Bold.ttf');
  font-display: swap;
}

@font-face {
  font-family: NotoNaskhArabic-Regular;
  src: url('../assets/fonts/NotoNaskhArabic-Regular.ttf');
  font-display: swap;
  size-adjust: 108%;
  unicode-range: U+0600-06FF, U+0750-077F, U+200C-200D, U+FB50-FDFF, U+FE70-FEFC;
}

@font-face {
  font-family: NotoNaskhArabic-Medium;
  src: url('../assets/fonts/NotoNaskhArabic-Medium.ttf');
  font-display: swap;
  size-adjust: 108%;
  unicode-range: U+0600-06FF, U+0750-077F, U+200C-200D, U+FB50-FDFF, U+FE70-FEFC;
}

@font-face {
  font-family: NotoNaskhArabic-Bold;
  src: url('../assets/fonts/NotoNaskhArabic-Bold.ttf');
  font-display: swap;
  size-adjust: 108%;
  unicode-range: U+0600-06FF, U+0750-077F, U+200C-200D, U+FB50-FDFF, U+FE70-FEFC;
}

html {
  background-color: black;
  color-scheme: dark;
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

/* Fields draw their own ring around the whole box. */
:focus-visible:not(input, textarea, select, main) {
  outline: 2px solid var(--focus-ring);
  outline-offset: 1px;
}

/* As on a phone, a word that is longer than its line breaks and does not widen its box. */
body [dir='auto'] {
  overflow-wrap: anywhere;
}

input,
textarea,
main {
  outline: none;
}

.top-layer {
  inset: 0 0 auto;
  position: fixed;
  z-index: 10000;
}

body .top-layer * {
  pointer-events: none !important;
}
