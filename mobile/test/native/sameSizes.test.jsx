// The browser audit measures the web build. This carries its findings over to a phone.
import { render } from "@testing-library/react-native";
import { StyleSheet, Text } from "react-native";
import compileStyles, { cssFor } from "./support/compileStyles";

const BROWSER_REM = 16;

// A phone spells these out for each side.
const ONE_SIDE = {
  borderRadius: "borderTopLeftRadius",
  borderWidth: "borderTopWidth",
  gap: "rowGap",
  inset: "top",
  margin: "marginTop",
  padding: "paddingTop",
};

const camelCase = (name) =>
  name.replace(/-(.)/g, (_, letter) => letter.toUpperCase());

/** Each length that a class of its own sets in a browser, in points. */
function browserLengths() {
  const rules = cssFor("web").matchAll(/^\.((?:\\.|[\w-])+) \{([^}]*)\}/gm);
  return [...rules].flatMap(([, selector, body]) =>
    [...body.matchAll(/^ +(\w[\w-]*): (-?[\d.]+)(px|rem);?$/gm)].map(
      ([, property, amount, unit]) => ({
        className: selector.replaceAll("\\", ""),
        property: camelCase(property),
        points: amount * (unit === "rem" ? BROWSER_REM : 1),
      }),
    ),
  );
}

function pointsOnPhone({ className, property }) {
  const { props } = render(<Text className={className} />).toJSON();
  const style = StyleSheet.flatten(props.style) ?? {};
  return style[property] ?? style[ONE_SIDE[property]];
}

let lengths;
beforeAll(() => {
  lengths = browserLengths();
});

test.each(["ios", "android"])(
  "every class has the browser's sizes on %s",
  (platform) => {
    compileStyles(platform);
    expect(lengths).toEqual(
      expect.arrayContaining([
        { className: "min-h-target", property: "minHeight", points: 56 },
        { className: "text-body", property: "fontSize", points: 18 },
        { className: "gap-2", property: "gap", points: 8 },
      ]),
    );
    expect(
      lengths.map((length) => ({ ...length, points: pointsOnPhone(length) })),
    ).toEqual(lengths);
  },
);
