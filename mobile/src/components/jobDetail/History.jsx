import { View } from "react-native";
import Card from "../Card";
import GroupHeading from "../GroupHeading";
import Text from "../Text";
import PastVisit from "./PastVisit";

export default function History({ visits }) {
  return (
    <View className="gap-2">
      <GroupHeading title="Last jobs here" />
      {visits.map((visit) => (
        <PastVisit key={visit.id} visit={visit} />
      ))}
      {visits.length === 0 && (
        <Card>
          <Text tone="soft">No job has been finished at this site yet.</Text>
        </Card>
      )}
    </View>
  );
}
