import { vars } from "nativewind";
import { createContext, useContext } from "react";
import { View } from "react-native";
import { palettes } from "./palettes";

const SunModeContext = createContext(true);

const variables = { sun: vars(palettes.sun), normal: vars(palettes.normal) };
const modeName = (sunMode) => (sunMode ? "sun" : "normal");

export const useSunMode = () => useContext(SunModeContext);

/** The current colours as values, for icons, SVG and other props that take no class. */
export const usePalette = () => palettes[modeName(useSunMode())];

/** Supplies the variables that the colour classes read. */
export default function Theme({ sunMode, children }) {
  return (
    <SunModeContext value={sunMode}>
      <View className="flex-1" style={variables[modeName(sunMode)]}>
        {children}
      </View>
    </SunModeContext>
  );
}
