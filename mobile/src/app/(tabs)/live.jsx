// These subscribe by themselves, so that each saved answer redraws only them.
import { useNavigation } from "@react-navigation/native";
import NoJob from "@/components/nextJob/NoJob";
import UnreadConflicts from "@/components/nextJob/UnreadConflicts";
import SyncBadge from "@/components/SyncBadge";
import { useIsOffice } from "@/stores/session";
import { syncNow, useSync, useSyncNotices, useSyncState } from "@/stores/sync";

export function LiveSyncBadge() {
  const navigation = useNavigation();
  const count = useSync((sync) => sync.pending);
  return (
    <SyncBadge
      state={useSyncState()}
      count={count}
      onPress={() => navigation.navigate("SyncStatus")}
    />
  );
}

export function LiveConflicts() {
  const navigation = useNavigation();
  const { data: notices = [] } = useSyncNotices();
  return (
    <UnreadConflicts
      count={notices.length}
      onOpen={() => navigation.navigate("SyncStatus")}
    />
  );
}

export function LiveNoJob({ day }) {
  const navigation = useNavigation();
  const isOffice = useIsOffice();
  const { problem, online } = useSync();
  return (
    <NoJob
      day={day}
      unreachable={Boolean(problem) || !online}
      onRefresh={syncNow}
      onOpenOffice={isOffice && (() => navigation.navigate("Office"))}
    />
  );
}
