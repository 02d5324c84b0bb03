@font-face {
  font-family: MaterialDesignIcons;
  font-display: block;
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}
* {
  box-sizing: border-box;
  print-color-adjust: exact;
}
body {
  margin: 0;
  background: var(--color-background);
  color: var(--color-text);
  font: var(--font-body);
  font-variant-numeric: tabular-nums;
}
h1,
h2,
h3,
p,
ul,
ol,
dl,
dd,
figure {
  margin: 0;
}
ul,
ol {
  padding: 0;
  list-style: none;
}
a {
  color: var(--color-primary);
  font-weight: 500;
  text-decoration: none;
}
a:hover,
p a {
  text-decoration: underline;
}
button,
input,
select,
textarea {
  color: inherit;
  font: inherit;
}
button {
  padding: 0;
  border: 0;
  background: none;
  text-align: inherit;
  cursor: pointer;
}
input {
  accent-color: var(--color-primary);
}
:focus-visible {
  outline: 2px solid var(--color-primary);
  outline-offset: 2px;
}
.visually-hidden {
  position: absolute;
  width: 1px;
  height: 1px;
  overflow: hidden;
  clip-path: inset(50%);
  white-space: nowrap;
}
.secondary {
  color: var(--color-text-secondary);
  font: var(--font-caption);
}

@media print {
  body {
    background: none;
  }
  .screen-only {
    display: none !important;
  }
}
@media (prefers-reduced-motion: reduce) {
  * {
    animation: none !important;
    transition: none !important;
  }
}
