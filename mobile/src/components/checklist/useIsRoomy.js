import { useWindowDimensions } from "react-native";

const ROOMY_FROM = 800;

/** Whether the phone is tall enough for larger controls. */
export default function useIsRoomy() {
  return useWindowDimensions().height >= ROOMY_FROM;
}
