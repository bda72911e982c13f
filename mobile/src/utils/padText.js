const LONGEST = 12;
const DECIMAL_MARK = /[.,]/;

/** The text after one key of the number pad: a digit, ".", ",", "-" or "Backspace". */
export function pressKey(text, key) {
  if (key === "Backspace") return text.slice(0, -1);
  if (key === "-") return text.startsWith("-") ? text.slice(1) : `-${text}`;
  if (text.length >= LONGEST) return text;
  if (!DECIMAL_MARK.test(key)) return text.replace(/^(-?)0$/, "$1") + key;
  if (DECIMAL_MARK.test(text)) return text;
  return /\d/.test(text) ? text + key : `${text}0${key}`;
}
