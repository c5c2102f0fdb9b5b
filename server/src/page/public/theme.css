@font-face {
  font-family: Inter;
  font-weight: 400;
  font-display: swap;
  src: url('fonts/Inter-Regular.otf');
}

@font-face {
  font-family: Inter;
  font-weight: 500;
  font-display: swap;
  src: url('fonts/Inter-Medium.otf');
}

@font-face {
  font-family: Inter;
  font-weight: 600;
  font-display: swap;
  src: url('fonts/Inter-SemiBold.otf');
}

@font-face {
  font-family: Inter;
  font-weight: 700;
  font-display: swap;
  src: url('fonts/Inter-Bold.otf');
}

/* The colours are those of the app's src/theme/colors.js. */
:root {
  --primary: #2563eb;
  --focus-outline: #3b82f6;
  --destructive: #d92d3a;
  --text-on-accent: #ffffff;
  --avatar: #6d4ad1;
  --background: #f1f2f5;
  --bar-background: #ffffff;
  --surface: #ffffff;
  --surface-raised: #e8eaee;
  --border: #d6d9df;
  --text: #16171a;
  --text-secondary: #5b5f69;
  --primary-text: #1d55d0;
  --primary-surface: #e2ecff;
  --success-text: #156f31;
  --success-surface: #dff4e4;
  --error-text: #b9202b;
  --error-surface: #fde5e6;
  --warning-text: #7a5300;
  --warning-surface: #fff1c9;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #000000;
    --bar-background: #161618;
    --surface: #1c1c1f;
    --surface-raised: #2a2a2e;
    --border: #38383d;
    --text: #ffffff;
    --text-secondary: #a9a9b2;
    --primary-text: #6ea8ff;
    --primary-surface: #14233f;
    --success-text: #5bd17a;
    --success-surface: #15301d;
    --error-text: #ff7b7b;
    --error-surface: #3a1719;
    --warning-text: #ffc94d;
    --warning-surface: #352a0c;
  }
}
