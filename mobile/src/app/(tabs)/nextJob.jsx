import Screen from "@/components/Screen";

export default function NextJobScreen() {
  return <Screen title="Next job" />;
}
