@font-face {
  font-family: 'Poppins-Medium';
  src: url('../../src/assets/fonts/Poppins-Medium.ttf');
}

@font-face {
  font-family: 'Poppins-SemiBold';
  src: url('../../src/assets/fonts/Poppins-SemiBold.ttf');
}

@font-face {
  font-family: 'Poppins-Bold';
  src: url('../../src/assets/fonts/Poppins-Bold.ttf');
}

@font-face {
  font-family: 'IBMPlexSansArabic-Medium';
  src: url('../../src/assets/fonts/IBMPlexSansArabic-Medium.ttf');
}

@font-face {
  font-family: 'IBMPlexSansArabic-SemiBold';
  src: url('../../src/assets/fonts/IBMPlexSansArabic-SemiBold.ttf');
}

@font-face {
  font-family: 'IBMPlexSansArabic-Bold';
  src: url('../../src/assets/fonts/IBMPlexSansArabic-Bold.ttf');
}

body {
  background: #c9c9d1;
}

#root {
  display: flex;
  height: 100dvh;
  max-width: 430px;
  margin: 0 auto;
  overflow: clip;
}

/* A phone draws neither scroll bar tracks nor focus outlines on inputs. */
* {
  scrollbar-width: none;
}

input,
textarea {
  outline: none;
}
