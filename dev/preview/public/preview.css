@font-face {
  font-family: Manrope-Regular;
  src: url(/fonts/Manrope-Regular.ttf);
}

@font-face {
  font-family: Manrope-Medium;
  src: url(/fonts/Manrope-Medium.ttf);
}

@font-face {
  font-family: Manrope-SemiBold;
  src: url(/fonts/Manrope-SemiBold.ttf);
}

@font-face {
  font-family: Manrope-Bold;
  src: url(/fonts/Manrope-Bold.ttf);
}

@font-face {
  font-family: Manrope-ExtraBold;
  src: url(/fonts/Manrope-ExtraBold.ttf);
}

@font-face {
  font-family: Ionicons;
  src: url(/fonts/Ionicons.ttf);
}

@font-face {
  font-family: MaterialDesignIcons;
  src: url(/fonts/MaterialDesignIcons.ttf);
}

html,
body,
#root {
  height: 100%;
}

/* A phone-wide column. The transform makes it the containing block of modals, which are fixed. */
body {
  max-width: 480px;
  margin: 0 auto;
  overflow: hidden;
  transform: translateZ(0);
  font-synthesis: none;
}

html {
  background: #888;
}

#root {
  display: flex;
}

/* A phone draws no focus ring around a text field and no scrollbar track. */
input,
textarea {
  outline: none;
}

* {
  scrollbar-width: none;
}

/* react-native-safe-area-context reads the insets from the padding of this hidden element. */
body > div[style*='safe-area-inset-top'] {
  padding: 47px 0 34px !important;
}

@media (max-width: 320px) {
  body > div[style*='safe-area-inset-top'] {
    padding: 20px 0 0 !important;
  }
}

/* SelectField draws the value; its picker is faintly opaque only for TalkBack. */
select {
  opacity: 0 !important;
}
