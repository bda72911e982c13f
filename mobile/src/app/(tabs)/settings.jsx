import { Building, Lock, Sun, Trash } from "@/components/icons";
import Row from "@/components/Row";
import RowGroup from "@/components/RowGroup";
import Screen from "@/components/Screen";
import LeaveRow from "@/components/settings/LeaveRow";
import NameRow from "@/components/settings/NameRow";
import SignOutRow from "@/components/settings/SignOutRow";
import SyncRow from "@/components/settings/SyncRow";
import Toggle from "@/components/Toggle";
import {
  leaveCompany,
  openPrivacyPage,
  rename,
  signOutAndWipe,
} from "@/stores/account";
import { setSunMode, usePreferences } from "@/stores/preferences";
import { useSession } from "@/stores/session";
import { syncNow, useSync, useSyncState } from "@/stores/sync";
import { useUnsavedDrafts } from "@/stores/templateEditor";
import { ROLE_NAMES } from "@/utils/accountWords";

/** A tab for members, and a screen behind Join for someone with no company. */
export default function SettingsScreen({ navigation }) {
  const { user, workspace, membership, lapsed } = useSession();
  const sunMode = usePreferences((state) => state.sunMode);
  const pending = useSync((state) => state.pending);
  const drafts = useUnsavedDrafts().data?.length ?? 0;
  const syncState = useSyncState();

  return (
    <Screen title="Settings" onBack={workspace ? undefined : navigation.goBack}>
      <RowGroup>
        <NameRow user={user} onRename={rename} />
        {workspace && (
          <Row
            icon={Building}
            title={workspace.name}
            subtitle={ROLE_NAMES[membership.role]}
          />
        )}
      </RowGroup>
      <RowGroup>
        <Toggle
          icon={Sun}
          title="Sun mode"
          subtitle="High contrast"
          value={sunMode}
          onChange={setSunMode}
        />
        {(workspace || pending > 0) && (
          <SyncRow
            state={syncState}
            pending={pending}
            onPress={() => navigation.navigate("SyncStatus")}
          />
        )}
        <Row icon={Lock} title="Privacy" onPress={openPrivacyPage} />
        <SignOutRow
          pending={pending}
          drafts={drafts}
          lapsed={lapsed}
          onAsk={syncNow}
          onSignIn={() => navigation.navigate("SignInAgain")}
          onSignOut={signOutAndWipe}
        />
      </RowGroup>
      <RowGroup>
        {workspace && (
          <LeaveRow
            companyName={workspace.name}
            isOwner={membership.role === "owner"}
            drafts={drafts}
            onLeave={leaveCompany}
          />
        )}
        <Row
          icon={Trash}
          tone="red"
          title="Delete account"
          onPress={() => navigation.navigate("DeletionRequest")}
        />
      </RowGroup>
    </Screen>
  );
}
