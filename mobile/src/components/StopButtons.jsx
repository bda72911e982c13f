import { View } from "react-native";
import Button from "./Button";
import { Navigation, SkipForward } from "./icons";

/** Navigate and, with `onSkip`, Skip: the row above a stop's main action. */
export default function StopButtons({ site, onNavigate, onSkip }) {
  return (
    <View className="flex-row gap-2">
      <Button
        tall
        guarded
        title="Navigate"
        icon={Navigation}
        variant="quiet"
        className="flex-[3]"
        disabled={!site}
        onPress={() => onNavigate(site)}
      />
      {onSkip && (
        <Button
          tall
          guarded
          title="Skip"
          icon={SkipForward}
          variant="quiet"
          className="flex-[2]"
          onPress={onSkip}
        />
      )}
    </View>
  );
}
