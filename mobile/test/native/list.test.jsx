import { act, render, screen } from "@testing-library/react-native";
import { Text } from "react-native";
import List from "@/components/List";

const listOf = (names) => (
  <List
    data={names}
    keyExtractor={(name) => name}
    renderItem={({ item }) => <Text>{item}</Text>}
  />
);

test("a row that reports its size after the list has shrunk is ignored", () => {
  render(listOf(["Ada", "Bo", "Cy"]));
  let cell = screen.getByText("Cy");
  while (!cell.props.onLayout) cell = cell.parent;
  const { onLayout } = cell.props;

  screen.rerender(listOf(["Ada"]));
  const layout = { width: 300, height: 70 };
  expect(() => act(() => onLayout({ nativeEvent: { layout } }))).not.toThrow();
  expect(screen.getByText("Ada")).toBeOnTheScreen();
});
