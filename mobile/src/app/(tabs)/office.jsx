import Screen from "@/components/Screen";

export default function OfficeScreen() {
  return <Screen title="Office" />;
}
