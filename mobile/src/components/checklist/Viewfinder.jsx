import { useIsFocused } from "@react-navigation/native";
import { CameraView } from "expo-camera";
import { useRef, useState } from "react";
import { ActivityIndicator, View } from "react-native";
import { usePalette } from "@/styles/Theme";
import Button from "../Button";
import Icon from "../Icon";
import { Camera, Settings } from "../icons";
import Notice from "../Notice";
import Touchable from "../Touchable";
import useCameraAccess from "./useCameraAccess";

function Preview({ onShoot, onFault }) {
  const palette = usePalette();
  const camera = useRef(null);
  const [ready, setReady] = useState(false);
  const [shooting, setShooting] = useState(false);

  function shoot() {
    setShooting(true);
    onShoot(camera.current)
      .catch(onFault)
      .finally(() => setShooting(false));
  }

  return (
    <>
      <View className="absolute inset-0">
        <CameraView
          ref={camera}
          facing="back"
          style={{ flex: 1 }}
          onCameraReady={() => setReady(true)}
          onMountError={onFault}
        />
      </View>
      <Touchable
        guarded
        label="Take photo"
        busy={!ready || shooting}
        className="mb-3 h-20 w-20 items-center justify-center rounded-full border-4 border-ink bg-card"
        onPress={shoot}
      >
        {!ready || shooting ? (
          <ActivityIndicator aria-hidden color={palette.ink} />
        ) : (
          <Icon icon={Camera} size={36} />
        )}
      </Touchable>
    </>
  );
}

/** The live camera with its shutter, or what to do when there is none. */
export default function Viewfinder({ onShoot, onOpenSettings }) {
  const access = useCameraAccess();
  const isFocused = useIsFocused();
  const [faulty, setFaulty] = useState(false);

  if (access === "denied") {
    return (
      <Notice
        tone="amber"
        icon={Camera}
        title="Camera needed — open Settings"
        message="Allow the camera for this app, then come back."
      >
        <Button
          title="Open Settings"
          icon={Settings}
          onPress={onOpenSettings}
        />
      </Notice>
    );
  }
  if (faulty) {
    return (
      <Notice
        tone="red"
        title="The camera didn't work"
        message="Close any other app that is using it."
      >
        <Button title="Try again" onPress={() => setFaulty(false)} />
      </Notice>
    );
  }
  return (
    <View className="min-h-48 grow items-center justify-end overflow-hidden rounded-card bg-bar">
      {access === "granted" && isFocused && (
        <Preview onShoot={onShoot} onFault={() => setFaulty(true)} />
      )}
    </View>
  );
}
