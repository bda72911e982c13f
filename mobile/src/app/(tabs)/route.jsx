import Screen from "@/components/Screen";

export default function RouteScreen() {
  return <Screen title="Route" />;
}
