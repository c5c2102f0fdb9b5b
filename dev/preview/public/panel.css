* {
  box-sizing: border-box;
}
body {
  display: flex;
  flex-wrap: wrap;
  align-items: flex-start;
  justify-content: center;
  gap: 40px;
  margin: 0;
  padding: 20px;
  background: #2c2e34;
  color: #f4f4f6;
  font:
    13px/1.4 Inter-Regular,
    sans-serif;
}

#device {
  position: relative;
  overflow: clip;
  border-radius: var(--inset-top);
  box-shadow:
    0 0 0 8px #0b0b0c,
    0 0 0 9px #55575f;
}
#phone {
  display: block;
  border: 0;
}
.status-bar,
.home-indicator {
  position: absolute;
  mix-blend-mode: difference;
  pointer-events: none;
}
.status-bar {
  top: 0;
  left: 44px;
  color: white;
  font: 15px / var(--inset-top) Inter-SemiBold;
}
.home-indicator {
  bottom: calc(var(--inset-bottom) - 26px);
  left: 33%;
  width: 34%;
  height: 5px;
  border-radius: 3px;
  background: white;
}

#panel {
  display: grid;
  gap: 12px;
  width: 520px;
  max-width: 100%;
  color-scheme: dark;
}
h1 {
  margin: 0;
  font: 20px Inter-SemiBold;
}
p {
  margin: 4px 0 0;
  color: #b9bac2;
}
fieldset {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
  margin: 0;
  padding: 12px 14px;
  border: 0;
  border-radius: 14px;
  background: #1c1c1f;
}
legend {
  float: left;
  width: 100%;
  padding: 0;
  font-family: Inter-SemiBold;
}
label {
  display: grid;
  gap: 2px;
  width: calc((100% - 16px) / 3);
  color: #b9bac2;
}
.toggle {
  display: flex;
  align-items: center;
  color: inherit;
}
.wide {
  width: 100%;
}
button,
select,
textarea {
  padding: 6px 10px;
  border: 1px solid #45464d;
  border-radius: 8px;
  background: #2a2a2e;
  color: white;
  font: inherit;
}
select {
  min-width: 0;
}
textarea {
  font-size: 15px;
  resize: vertical;
}
button {
  cursor: pointer;
}
button:hover {
  border-color: #3b82f6;
}
output {
  color: #ffc94d;
}
output:empty {
  display: none;
}
ol {
  margin: 0;
  padding: 0;
  list-style-position: inside;
  overflow-wrap: anywhere;
}
ol:empty::before {
  color: #b9bac2;
  content: 'None yet';
}
