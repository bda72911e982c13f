import { useState } from "react";
import Choice from "@/components/Choice";
import Pending from "@/components/review/Pending";
import Screen from "@/components/Screen";
import Facts from "@/components/siteLog/Facts";
import History from "@/components/siteLog/History";
import {
  removePart,
  saveFact,
  savePart,
  savePartName,
  useSiteLog,
} from "@/stores/siteLog";

const VIEWS = [
  { value: "readings", label: "Readings" },
  { value: "facts", label: "Facts" },
];

export default function SiteLogScreen({ navigation, route }) {
  const { siteId } = route.params;
  const { log, history, error } = useSiteLog(siteId);
  const [view, setView] = useState("readings");
  return (
    <Screen
      title="Site log"
      subtitle={log?.site?.address}
      onBack={navigation.goBack}
    >
      <Choice
        hideLabel
        label="Show"
        layout="split"
        options={VIEWS}
        value={view}
        onChange={setView}
      />
      {!log && <Pending error={error} />}
      {log && view === "readings" && (
        <History
          onFacts={() => setView("facts")}
          series={log.series}
          history={history}
          onOpen={({ jobId, visitId }) =>
            navigation.push("JobReview", { jobId, visitId })
          }
        />
      )}
      {log && view === "facts" && (
        <Facts
          facts={log.facts}
          parts={log.parts}
          repeats={log.repeats}
          onAdd={(repeat, name) => savePart(siteId, repeat, name)}
          onCorrect={(fact, value) => saveFact(siteId, fact, value)}
          onRename={savePartName}
          onRetire={removePart}
        />
      )}
    </Screen>
  );
}
