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

* {
  scrollbar-width: none;
}

/* A phone draws no outline around a focused field. */
input,
textarea {
  outline: none;
}

/* A phone's multiline field grows with its text. */
textarea {
  field-sizing: content;
}

/* Inter has no Arabic glyphs. A phone's fallback font keeps the weight. */
@font-face {
  font-family: Inter_600SemiBold;
  src: local('Noto Sans Arabic Bold');
  unicode-range: U+0600-06FF;
}

@font-face {
  font-family: Inter_700Bold;
  src: local('Noto Sans Arabic Bold');
  unicode-range: U+0600-06FF;
}

[dir='auto'] {
  direction: inherit;
}

/* A phone swaps textAlign "left" and "right" in an RTL layout. These are their generated classes. */
[dir='rtl'] [class*='fdjqy7'] {
  text-align: right;
}

[dir='rtl'] [class*='1ff274t'] {
  text-align: left;
}

@media (min-width: 600px) {
  html {
    display: grid;
    place-items: center;
    background: #dde3ec;
  }

  body {
    width: 390px;
    height: min(844px, 100vh - 32px);
    border-radius: 28px;
    box-shadow: 0 12px 48px rgb(20 37 58 / 30%);
    /* Keeps fixed-position elements inside the frame. */
    contain: paint;
  }
}
