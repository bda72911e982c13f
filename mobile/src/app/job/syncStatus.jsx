import { useState } from "react";
import { View } from "react-native";
import AttemptDialog from "@/components/AttemptDialog";
import Button from "@/components/Button";
import GroupHeading from "@/components/GroupHeading";
import { RefreshCw } from "@/components/icons";
import List from "@/components/List";
import Notice from "@/components/Notice";
import Screen from "@/components/Screen";
import Conflict from "@/components/syncStatus/Conflict";
import Overview from "@/components/syncStatus/Overview";
import UnsentCard from "@/components/syncStatus/UnsentCard";
import Unreadable from "@/components/Unreadable";
import useAttempt from "@/components/useAttempt";
import { useIsOffice, useSession } from "@/stores/session";
import {
  discardRefusedItem,
  dismissSyncNotice,
  retrySync,
  useOpenVisits,
  useSync,
  useSyncNotices,
  useUnsentWork,
} from "@/stores/sync";

function Conflicts({ onFinish }) {
  const { data: notices = [] } = useSyncNotices();
  const { data: begun = [] } = useOpenVisits();
  const { attempt, problem } = useAttempt();
  if (notices.length === 0) return null;
  return (
    <>
      <GroupHeading title="Conflicts" />
      {problem && <Notice tone="red" message={problem} />}
      {notices.map((notice) => {
        const open = begun.find(({ visit }) => visit.jobId === notice.jobId);
        return (
          <Conflict
            key={notice.id}
            notice={notice}
            onFinish={open && (() => onFinish(open.visit.id))}
            onDismiss={() => attempt(() => dismissSyncNotice(notice.id))}
          />
        );
      })}
    </>
  );
}

const hasFailed = ({ items }) => items.some(({ failed }) => failed);

export default function SyncStatusScreen({ navigation }) {
  const sync = useSync();
  const lapsed = useSession((session) => session.lapsed);
  const isOffice = useIsOffice();
  const { data: groups = [], error } = useUnsentWork();
  const retry = useAttempt();
  const [toDiscard, setToDiscard] = useState(null);

  const header = (
    <View className="gap-2 pb-2">
      <Overview {...sync} lapsed={lapsed} />
      {retry.problem && <Notice tone="red" message={retry.problem} />}
      {error && <Unreadable what="The queue" />}
      <Conflicts
        onFinish={(visitId) => navigation.navigate("Checklist", { visitId })}
      />
      {groups.length > 0 && <GroupHeading title="Still on this phone" />}
    </View>
  );

  const footer = lapsed ? (
    <Button
      title="Sign in again"
      onPress={() => navigation.navigate("SignInAgain")}
    />
  ) : (
    <Button
      title="Retry"
      icon={RefreshCw}
      busy={retry.busy}
      onPress={() => retry.attempt(retrySync)}
    />
  );

  return (
    <Screen
      title="Sync status"
      scroll={false}
      onBack={navigation.goBack}
      footer={footer}
    >
      <List
        data={[...groups].sort((a, b) => hasFailed(b) - hasFailed(a))}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <View className="pb-2">
            <UnsentCard
              group={item}
              isOffice={isOffice}
              onDiscard={setToDiscard}
            />
          </View>
        )}
        contentContainerStyle={{ padding: 16 }}
        ListHeaderComponent={header}
      />
      {toDiscard && (
        <AttemptDialog
          title="Discard this for good?"
          message={
            isOffice
              ? "It will never be sent, and this phone goes back to what the server has."
              : "The office will never get it. If it matters, pass it on another way first."
          }
          confirmTitle="Discard"
          cancelTitle="Keep it"
          onConfirm={() =>
            discardRefusedItem(toDiscard.id).then(() => setToDiscard(null))
          }
          onCancel={() => setToDiscard(null)}
        />
      )}
    </Screen>
  );
}
