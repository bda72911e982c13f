import FormScreen from "@/components/FormScreen";
import ReorderList from "@/components/ReorderList";
import Text from "@/components/Text";
import useAttempt from "@/components/useAttempt";
import WaitingScreen from "@/components/WaitingScreen";
import { placeJob, useWorkerRoute } from "@/stores/planning";
import { relativeDay } from "@/utils/dates";

const renderStop = ({ name, address }, index) => (
  <>
    <Text variant="strong" numberOfLines={2}>
      {index + 1}. {name}
    </Text>
    <Text variant="small" tone="soft" numberOfLines={1}>
      {address}
    </Text>
  </>
);

export default function RouteOrderScreen({ navigation, route }) {
  const { date, displayName } = route.params;
  const query = useWorkerRoute(route.params);
  const { attempt, problem } = useAttempt();
  const header = {
    title: "Route order",
    subtitle: `${relativeDay(date)}, ${displayName}`,
    onBack: navigation.goBack,
  };

  if (!query.data) return <WaitingScreen {...header} query={query} />;
  const stops = query.data.map(({ job, customer, site }) => ({
    id: job.id,
    name: customer?.name,
    address: site?.address,
  }));
  return (
    <FormScreen
      {...header}
      scroll={false}
      problem={problem}
      saveTitle="Done"
      onSave={navigation.goBack}
    >
      <ReorderList
        items={stops}
        rowHeight={80}
        labelOf={({ name }) => name}
        renderItem={renderStop}
        onMove={(from, to) => attempt(() => placeJob(stops[from].id, to))}
        header={
          <Text tone="soft">
            Drag a stop, or use its arrows. Each move is saved.
          </Text>
        }
      />
    </FormScreen>
  );
}
