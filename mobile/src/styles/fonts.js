import { AtkinsonHyperlegibleNext_500Medium } from "@expo-google-fonts/atkinson-hyperlegible-next/500Medium";
import { AtkinsonHyperlegibleNext_700Bold } from "@expo-google-fonts/atkinson-hyperlegible-next/700Bold";
import { AtkinsonHyperlegibleNext_800ExtraBold } from "@expo-google-fonts/atkinson-hyperlegible-next/800ExtraBold";
import { fontFamilies } from "./metrics";

export const fontFiles = {
  [fontFamilies.regular]: AtkinsonHyperlegibleNext_500Medium,
  [fontFamilies.bold]: AtkinsonHyperlegibleNext_700Bold,
  [fontFamilies.heavy]: AtkinsonHyperlegibleNext_800ExtraBold,
};
