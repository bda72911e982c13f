import { useState } from "react";
import { View } from "react-native";
import { windowAround } from "@rules";
import Button from "@/components/Button";
import BoardList from "@/components/dayBoard/BoardList";
import DaySwitcher from "@/components/dayBoard/DaySwitcher";
import EmptyState from "@/components/EmptyState";
import { CalendarDays, Copy, Plus } from "@/components/icons";
import Screen from "@/components/Screen";
import WaitingScreen from "@/components/WaitingScreen";
import { useDayBoard } from "@/stores/planning";
import { useToday } from "@/stores/today";
import { relativeDay, shortDay } from "@/utils/dates";

function OutOfReach({ from, to, onToday }) {
  return (
    <EmptyState
      icon={CalendarDays}
      title="Not on this phone"
      message={`The board runs from ${shortDay(from)} to ${shortDay(to)}. Older work is in each site's log.`}
    >
      <Button title="Go to today" onPress={onToday} />
    </EmptyState>
  );
}

export default function DayBoardScreen({ navigation }) {
  const { navigate, goBack } = navigation;
  const today = useToday();
  const [chosen, setChosen] = useState(null);
  const date = chosen ?? today;
  const query = useDayBoard(date, today);
  const reach = windowAround(today, true);
  const inReach = date >= reach.from && date <= reach.to;
  const header = {
    title: "Day board",
    subtitle: relativeDay(date),
    onBack: goBack,
  };

  const pills = (
    <View className="flex-row gap-2">
      <Button
        tall
        variant="quiet"
        className="flex-1"
        icon={Copy}
        title="Copy"
        label="Copy forward"
        onPress={() => navigate("CopyForward", { date })}
      />
      <Button
        className="flex-1"
        icon={Plus}
        title="Add job"
        onPress={() => navigate("JobForm", { date })}
      />
    </View>
  );

  if (!query.data) return <WaitingScreen {...header} query={query} />;
  return (
    <Screen
      {...header}
      scroll={false}
      pinned={<DaySwitcher {...reach} date={date} onChange={setChosen} />}
      footer={inReach && pills}
    >
      {inReach ? (
        <BoardList
          key={date}
          board={query.data}
          onOpen={({ id }) => navigate("JobForm", { jobId: id })}
          onMove={(jobIds) => navigate("MoveStops", { jobIds })}
          onReorder={({ userId, displayName }) =>
            navigate("RouteOrder", { date, assigneeId: userId, displayName })
          }
        />
      ) : (
        <OutOfReach {...reach} onToday={() => setChosen(null)} />
      )}
    </Screen>
  );
}
