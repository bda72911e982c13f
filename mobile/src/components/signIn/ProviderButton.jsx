import { ActivityIndicator } from "react-native";
import Svg, { Path } from "react-native-svg";
import { providerLogos } from "@/assets/providerLogos";
import { brands } from "@/styles/brands";
import { PROVIDER_NAMES } from "@/utils/accountWords";
import Text from "../Text";
import Touchable from "../Touchable";

const LOGO_SIZE = 24;

function Logo({ provider }) {
  const { viewBox, paths } = providerLogos[provider];
  return (
    <Svg aria-hidden width={LOGO_SIZE} height={LOGO_SIZE} viewBox={viewBox}>
      {paths.map((path, index) => (
        <Path key={path} d={path} fill={brands[provider].logo[index]} />
      ))}
    </Svg>
  );
}

export default function ProviderButton({ provider, busy, onPress }) {
  const { ground, ink } = brands[provider];
  const title = `Continue with ${PROVIDER_NAMES[provider]}`;
  return (
    <Touchable
      main
      label={title}
      busy={busy}
      onPress={onPress}
      className="flex-row items-center justify-center gap-3 rounded-full px-4 py-1"
      style={{ backgroundColor: ground }}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={ink} />
      ) : (
        <Logo provider={provider} />
      )}
      <Text variant="strong" className="shrink" style={{ color: ink }}>
        {title}
      </Text>
    </Touchable>
  );
}
