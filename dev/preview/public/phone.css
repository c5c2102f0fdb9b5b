/* Removes the browser behaviour that a phone does not have. */
html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}
#root {
  display: flex;
  user-select: none;
}
* {
  scrollbar-width: none;
}
input,
textarea {
  outline: none;
}

/* react-native-web draws a Material switch; these rules give it the shape of the iOS one. */
div:has(> input[role='switch']) {
  width: 51px !important;
  height: 31px !important;
  > :first-child {
    height: 100%;
    border-radius: 16px !important;
  }
  > :nth-child(2) {
    inset: 2px auto auto 2px;
    width: 27px !important;
    height: 27px !important;
    margin: 0 !important;
    background: white !important;
  }
  &:has(:checked) > :nth-child(2) {
    left: 22px;
  }
}
