import { fireEvent, render, screen } from "@testing-library/react-native";
import { StyleSheet } from "react-native";
import AppFrame from "@/components/AppFrame";
import Button from "@/components/Button";
import Card from "@/components/Card";
import Choice from "@/components/Choice";
import Dialog from "@/components/Dialog";
import Header from "@/components/Header";
import SyncBadge from "@/components/SyncBadge";
import Text from "@/components/Text";
import TextField from "@/components/TextField";
import Toggle from "@/components/Toggle";
import { palettes } from "@/styles/palettes";
import compileStyles from "./support/compileStyles";

beforeAll(() => compileStyles("ios"));

const show = (content) => render(<AppFrame sunMode>{content}</AppFrame>);
const nothing = () => {};
const options = [{ value: 1, label: "Go" }];

test.each([
  ["a main button", 64, "button", () => <Button title="Go" />],
  ["a quiet button", 56, "button", () => <Button title="Go" variant="quiet" />],
  ["a header's back button", 56, "button", () => <Header onBack={nothing} />],
  ["the sync badge", 56, "button", () => <SyncBadge state="synced" />],
  ["a toggle", 64, "switch", () => <Toggle title="Go" />],
  ["a choice's row", 64, "radio", () => <Choice options={options} />],
  [
    "a choice's chip",
    56,
    "radio",
    () => <Choice options={options} layout="chips" />,
  ],
])("%s is at least %d pt tall on a phone", (_, minHeight, role, Control) => {
  show(<Control />);
  expect(screen.getByRole(role)).toHaveStyle({ minHeight, minWidth: 56 });
});

test("body text and typed text are 18 pt in the bundled font", () => {
  show(
    <>
      <Text>Gate code</Text>
      <TextField label="Name" />
    </>,
  );
  const body = { fontSize: 18, fontFamily: "AtkinsonMedium" };
  expect(screen.getByText("Gate code")).toHaveStyle(body);
  expect(screen.getByLabelText("Name")).toHaveStyle({ ...body, minHeight: 56 });
});

test("switching sun mode off recolours what is on screen", () => {
  const app = (sunMode) => (
    <AppFrame sunMode={sunMode}>
      <Card testID="card">
        <Text tone="soft">Notes</Text>
      </Card>
    </AppFrame>
  );
  const expectColours = ({ edge, soft }) => {
    expect(screen.getByTestId("card")).toHaveStyle({
      borderColor: edge,
      borderWidth: 2,
    });
    expect(screen.getByText("Notes")).toHaveStyle({ color: soft });
  };
  render(app(true));
  expectColours(palettes.sun);
  screen.rerender(app(false));
  expectColours(palettes.normal);
});

test("a dialog's buttons have the palette's colours and a glove's size", () => {
  show(<Dialog visible danger title="Sign out?" confirmTitle="Sign out" />);
  expect(screen.getByRole("button", { name: "Sign out" })).toHaveStyle({
    backgroundColor: palettes.sun.redGround,
    minHeight: 64,
  });
});

test("a button shows that it is pressed", () => {
  show(<Button title="Go" />);
  const opacity = () =>
    StyleSheet.flatten(screen.getByRole("button").props.style).opacity;
  expect(opacity()).toBeUndefined();
  fireEvent(screen.getByText("Go"), "pressIn");
  expect(opacity()).toBeCloseTo(0.6);
});
