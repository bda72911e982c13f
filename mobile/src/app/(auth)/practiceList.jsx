import { starters, TRADE_LABELS, TRADES } from "@rules";
import Row from "@/components/Row";
import RowGroup from "@/components/RowGroup";
import Screen from "@/components/Screen";
import Text from "@/components/Text";

export default function PracticeListScreen({ navigation }) {
  return (
    <Screen title="Try a checklist" onBack={navigation.goBack}>
      <Text tone="soft">
        These run just as they do on a job. Nothing is saved or sent.
      </Text>
      {TRADES.map((trade) => (
        <RowGroup key={trade} title={TRADE_LABELS[trade]}>
          {starters
            .filter((starter) => starter.trade === trade)
            .map(({ id, content }) => (
              <Row
                key={id}
                title={content.name}
                onPress={() => navigation.navigate("Practice", { content })}
              />
            ))}
        </RowGroup>
      ))}
    </Screen>
  );
}
