import {
  CalendarDays,
  ClipboardCheck,
  Download,
  Flag,
  ListChecks,
  MapPin,
  Users,
} from "@/components/icons";
import Row from "@/components/Row";
import RowGroup from "@/components/RowGroup";
import Screen from "@/components/Screen";
import { useAttentionCount } from "@/stores/review";
import { counted } from "@/utils/counted";
import NextSetupStep from "../office/nextSetupStep";
import { LiveSyncBadge } from "./live";

function describeWaiting(count) {
  if (count === 0) return null;
  return `${counted(count, "visit")} to review`;
}

export default function OfficeScreen({ navigation }) {
  const waiting = useAttentionCount();
  const link = (route, icon, title, props) => (
    <Row
      icon={icon}
      title={title}
      onPress={() => navigation.navigate(route)}
      {...props}
    />
  );
  return (
    <Screen title="Office" right={<LiveSyncBadge />}>
      <NextSetupStep />
      <RowGroup title="Jobs">
        {link("Attention", Flag, "Needs attention", {
          tone: waiting > 0 ? "amber" : "neutral",
          subtitle: describeWaiting(waiting),
        })}
        {link("DayBoard", CalendarDays, "Day board")}
        {link("FinishedJobs", ClipboardCheck, "Finished jobs")}
      </RowGroup>
      <RowGroup title="Company">
        {link("Customers", MapPin, "Customers and sites")}
        {link("Templates", ListChecks, "Checklists")}
        {link("Members", Users, "Members and codes")}
        {link("Export", Download, "Export answers")}
      </RowGroup>
    </Screen>
  );
}
