import "@/styles/global.css";
import { Text } from "react-native";

export default function RootLayout() {
  return <Text className="text-body">Field Service</Text>;
}
