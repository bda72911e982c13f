import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import {
  createNavigationContainerRef,
  NavigationContainer,
} from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { Platform } from "react-native";
import AppFrame from "@/components/AppFrame";
import Button from "@/components/Button";
import DateField from "@/components/DateField";
import Screen from "@/components/Screen";
import SelectField from "@/components/SelectField";
import FactSheet from "@/components/siteLog/FactSheet";
import Text from "@/components/Text";
import useDiscardGuard from "@/components/useDiscardGuard";
import log from "@/utils/log";

const show = (content) => render(<AppFrame sunMode>{content}</AppFrame>);
const press = (name, role = "button") =>
  fireEvent.press(screen.getByRole(role, { name }));

afterEach(() => jest.restoreAllMocks());

test("a disabled button says why, and neither it nor a busy one acts", () => {
  const onPress = jest.fn();
  show(
    <>
      <Button
        title="Complete"
        disabled
        reason="1 step is missing"
        onPress={onPress}
      />
      <Button title="Save" busy onPress={onPress} />
    </>,
  );
  press("Complete");
  press("Save");
  expect(onPress).not.toHaveBeenCalled();
  expect(screen.getByText("1 step is missing")).toBeOnTheScreen();
});

test("a long list is searched whatever the case, accents and word order", () => {
  const options = Array.from({ length: 100 }, (_, value) => ({
    value,
    label: `Site ${value}`,
  }));
  options.push({ value: "pena", label: "José Peña", hint: "9 Elm Street" });
  const onChange = jest.fn();
  show(<SelectField label="Site" options={options} onChange={onChange} />);
  press("Site: Choose");
  expect(screen.getByText("Search to see the other 61.")).toBeOnTheScreen();
  fireEvent.changeText(screen.getByLabelText("Search"), " ELM  pena ");
  expect(screen.getAllByRole("radio")).toHaveLength(1);
  press("José Peña", "radio");
  expect(onChange).toHaveBeenCalledWith("pena");
  expect(screen.queryByRole("radio")).toBeNull();
});

describe("a date field gives the local day, even late at night", () => {
  const lateOnTheNinth = new Date(2027, 2, 9, 23, 30);
  function openField() {
    const onChange = jest.fn();
    show(<DateField label="Date" value="2027-03-01" onChange={onChange} />);
    press("Date: Mon, Mar 1, 2027");
    return onChange;
  }

  test("on iOS, once Done is tapped", () => {
    const onChange = openField();
    fireEvent(
      screen.UNSAFE_getByProps({ display: "inline" }),
      "valueChange",
      {},
      lateOnTheNinth,
    );
    expect(onChange).not.toHaveBeenCalled();
    press("Done");
    expect(onChange).toHaveBeenCalledWith("2027-03-09");
  });

  test("on Android, from the system's dialog", () => {
    jest.replaceProperty(Platform, "OS", "android");
    const open = jest.spyOn(DateTimePickerAndroid, "open").mockImplementation();
    const onChange = openField();
    const [dialog] = open.mock.lastCall;
    expect(dialog.value).toEqual(new Date(2027, 2, 1));
    act(() => dialog.onValueChange({}, lateOnTheNinth));
    expect(onChange).toHaveBeenCalledWith("2027-03-09");
  });
});

describe("a changed form", () => {
  const Stack = createNativeStackNavigator();
  const List = () => <Screen title="List" />;

  function Form({ navigation }) {
    const { discardDialog, allowLeaving } = useDiscardGuard(true);
    const save = () => {
      allowLeaving();
      navigation.goBack();
    };
    return (
      <Screen
        title="Form"
        onBack={navigation.goBack}
        footer={<Button title="Save" onPress={save} />}
      >
        {discardDialog}
      </Screen>
    );
  }

  function openForm() {
    const navigation = createNavigationContainerRef();
    show(
      <NavigationContainer ref={navigation}>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="List" component={List} />
          <Stack.Screen name="Form" component={Form} />
        </Stack.Navigator>
      </NavigationContainer>,
    );
    act(() => navigation.navigate("Form"));
    return () => navigation.getCurrentRoute().name;
  }

  test("is left only after Discard", () => {
    const currentScreen = openForm();
    press("Go back");
    press("Keep editing");
    expect(currentScreen()).toBe("Form");
    press("Go back");
    press("Discard");
    expect(currentScreen()).toBe("List");
  });

  test("is left without a question once it is saved", () => {
    const currentScreen = openForm();
    press("Save");
    expect(currentScreen()).toBe("List");
  });
});

test("a crashed screen can be started again, and its message is not logged", () => {
  jest.spyOn(console, "error").mockImplementation();
  const logged = jest.spyOn(log, "error").mockImplementation();
  let broken = true;
  function Fragile() {
    if (broken) throw new TypeError("Marisol Vega has no site");
    return <Text>Next job</Text>;
  }
  show(<Fragile />);
  expect(logged).toHaveBeenCalledTimes(1);
  expect(JSON.stringify(logged.mock.calls)).not.toContain("Marisol");
  broken = false;
  press("Start again");
  expect(screen.getByText("Next job")).toBeOnTheScreen();
});

test.each([
  ["ios", "numbers-and-punctuation"],
  ["android", "numeric"],
])("on %s a fact's reading gets number keys with a minus", (system, keys) => {
  jest.replaceProperty(Platform, "OS", system);
  const step = { type: "reading", label: "Volume" };
  show(<FactSheet fact={{ step, title: "Pool: Volume", value: null }} />);
  expect(screen.getByLabelText("Volume").props.keyboardType).toBe(keys);
});
