@font-face {
  font-family: "Atkinson Hyperlegible Next";
  font-weight: 200 800;
  font-display: swap;
  src: url("/typeface.woff2");
}
* {
  box-sizing: border-box;
}
body {
  display: flex;
  flex-direction: column;
  align-items: center;
  min-height: 100vh;
  margin: 0;
  background: #181818;
  font:
    500 18px/1.4 "Atkinson Hyperlegible Next",
    sans-serif;
  overflow-wrap: anywhere;
}
header,
main {
  width: 100%;
  max-width: 560px;
  padding: 24px;
}
header {
  color: #fff;
}
header p {
  margin: 0;
  color: #c4c7cc;
  font-weight: 700;
}
main {
  flex: 1;
  padding-top: 36px;
  border-radius: 56px 56px 0 0;
  background: #fff;
  color: #000;
}
main > :first-child {
  margin-top: 0;
}
footer {
  position: sticky;
  bottom: 0;
  margin: 0 -24px -24px;
  padding: 2px 24px 16px;
  border-top: 1px solid #c4c7cc;
  background: #fff;
}
html:has(footer) {
  scroll-padding-bottom: 170px;
}
h1 {
  margin: 4px 0 0;
  font-size: 30px;
  font-weight: 800;
  line-height: 1.15;
}
h2 {
  margin: 28px 0 8px;
  font-size: 22px;
}
ul {
  padding-left: 24px;
}
li {
  margin-bottom: 8px;
}
a {
  color: inherit;
}
fieldset {
  margin: 0 0 20px;
  padding: 0;
  border: 0;
}
legend,
label,
.label {
  display: block;
  margin: 0;
  padding: 0;
  font-weight: 700;
}
input[type="text"] {
  width: 100%;
  height: 56px;
  margin-top: 6px;
  padding: 0 16px;
  border: 2px solid #181818;
  border-radius: 16px;
  font: inherit;
}
.pill,
.choice {
  display: flex;
  align-items: center;
  width: 100%;
  min-height: 64px;
  margin-top: 10px;
  border: 2px solid #181818;
  color: #000;
  background: #fff;
  font: inherit;
  font-weight: 700;
  text-decoration: none;
  cursor: pointer;
}
.pill {
  justify-content: center;
  padding: 8px 24px;
  border-radius: 32px;
  background: #e7e7e7;
}
.pill.provider {
  gap: 12px;
  border-width: 1px;
}
.pill svg {
  width: 24px;
  height: 24px;
}
.pill.main {
  background: #000;
  color: #fff;
}
.pill.danger {
  border-color: #8f1414;
  background: #fee2e2;
  color: #8f1414;
}
.choice {
  justify-content: space-between;
  gap: 14px;
  padding: 10px 16px;
  border-radius: 16px;
  text-align: left;
}
.choice input {
  flex: none;
  width: 24px;
  height: 24px;
  margin: 0;
  accent-color: #000;
}
.choice small {
  display: block;
  color: #42424d;
  font-size: 16px;
  font-weight: 500;
}
.pill:active,
.choice:active {
  opacity: 0.7;
}
.link {
  display: block;
  margin-top: 10px;
  padding: 17px;
  font-size: 16px;
  font-weight: 700;
  text-align: center;
}
.notice {
  padding: 16px;
  border-radius: 24px;
  background: #e7e7e7;
}
.code {
  margin: 6px 0 12px;
  padding: 16px 0 16px 8px;
  border: 2px solid #181818;
  border-radius: 40px;
  font-size: 32px;
  font-weight: 800;
  letter-spacing: 8px;
  text-align: center;
  user-select: all;
}
