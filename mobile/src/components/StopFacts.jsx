import { View } from "react-native";
import { windowWords } from "@/utils/dates";
import AccessNotes from "./AccessNotes";
import Fact from "./Fact";
import { ClipboardList, Clock, MapPin } from "./icons";

export default function StopFacts({ job, site, templateName }) {
  return (
    <>
      <View className="gap-2">
        <Fact icon={MapPin} text={site?.address} />
        <Fact icon={Clock} text={windowWords(job)} />
      </View>
      <AccessNotes notes={site?.accessNotes} />
      <Fact icon={ClipboardList} text={templateName} />
    </>
  );
}
