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
    18px/1.4 system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}
header,
main {
  width: 100%;
  max-width: 560px;
  padding: 24px 20px;
}
header {
  color: #fff;
}
header p {
  margin: 0;
  color: #c4c7cc;
  font-weight: 600;
}
main {
  flex: 1;
  border-radius: 32px 32px 0 0;
  background: #fff;
  color: #000;
}
main > :first-child {
  margin-top: 0;
}
h1 {
  margin: 4px 0 0;
  font-size: 30px;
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
label {
  display: block;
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
}
.pill.main {
  background: #000;
  color: #fff;
}
.pill.danger {
  border-color: #8f1414;
  background: #8f1414;
  color: #fff;
}
.choice {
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
  font-size: inherit;
  font-weight: 400;
}
.pill:active,
.choice:active {
  opacity: 0.7;
}
.code {
  margin: 16px 0;
  padding: 16px 0 16px 0.3em;
  border: 2px solid #181818;
  border-radius: 16px;
  font:
    700 40px ui-monospace,
    monospace;
  letter-spacing: 0.3em;
  text-align: center;
  user-select: all;
}
