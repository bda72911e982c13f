import { comesFromStarter, starters, TRADE_LABELS, TRADES } from "@rules";
import Row from "@/components/Row";
import RowGroup from "@/components/RowGroup";
import Screen from "@/components/Screen";
import StatusPill from "@/components/StatusPill";
import Text from "@/components/Text";
import { openStarter, useTemplates } from "@/stores/templateEditor";
import { counted } from "@/utils/counted";

const summary = ({ steps, sections }) =>
  `${counted(steps.length, "step")}: ${sections.map(({ title }) => title).join(", ")}`;

export default function StartersScreen({ navigation }) {
  const { data: templates = [] } = useTemplates();
  const look = (starter) => {
    openStarter(starter);
    navigation.navigate("TemplateEditor");
  };
  return (
    <Screen title="Starters" onBack={navigation.goBack}>
      <Text tone="soft">
        Open one to try it or change it, then save it as your own. Check its
        ranges against your local rules.
      </Text>
      {TRADES.map((trade) => (
        <RowGroup key={trade} title={TRADE_LABELS[trade]}>
          {starters
            .filter((starter) => starter.trade === trade)
            .map((starter) => (
              <Row
                key={starter.id}
                title={starter.content.name}
                subtitle={summary(starter.content)}
                onPress={() => look(starter)}
              >
                {templates.some((each) => comesFromStarter(each, starter)) && (
                  <StatusPill tone="green" text="Added" />
                )}
              </Row>
            ))}
        </RowGroup>
      ))}
    </Screen>
  );
}
