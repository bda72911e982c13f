import { ActivityIndicator } from "react-native";
import Svg, { Path } from "react-native-svg";
import { PROVIDER_BRANDS } from "@rules";
import Text from "../Text";
import Touchable from "../Touchable";

const LOGO_SIZE = 24;

function Logo({ viewBox, paths }) {
  return (
    <Svg aria-hidden width={LOGO_SIZE} height={LOGO_SIZE} viewBox={viewBox}>
      {paths.map((path) => (
        <Path key={path.d} {...path} />
      ))}
    </Svg>
  );
}

export default function ProviderButton({ provider, busy, onPress }) {
  const { name, ground, edge, ink, ...mark } = PROVIDER_BRANDS[provider];
  const title = `Continue with ${name}`;
  return (
    <Touchable
      main
      label={title}
      busy={busy}
      onPress={onPress}
      className="flex-row items-center justify-center gap-3 rounded-full border px-4 py-1"
      style={{ backgroundColor: ground, borderColor: edge }}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={ink} />
      ) : (
        <Logo {...mark} />
      )}
      <Text variant="strong" className="shrink" style={{ color: ink }}>
        {title}
      </Text>
    </Touchable>
  );
}
