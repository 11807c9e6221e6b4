body {
  background: #1b1b1d;
}

/* A browser reports no safe area. This gives the element that measures it a notched phone's. */
@media (min-height: 700px) {
  body > div[style*='safe-area-inset'] {
    padding: 47px 0 34px !important;
  }
}

/* On a phone the caret and the underline show the focus. */
input,
textarea {
  outline: none;
}
