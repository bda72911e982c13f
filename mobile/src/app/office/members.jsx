import { useState } from "react";
import Button from "@/components/Button";
import { UserPlus } from "@/components/icons";
import Loading from "@/components/Loading";
import LoadProblem from "@/components/LoadProblem";
import CrewLists from "@/components/members/CrewLists";
import InviteSheet from "@/components/members/InviteSheet";
import MemberSheet from "@/components/members/MemberSheet";
import NewInviteSheet from "@/components/members/NewInviteSheet";
import RowGroup from "@/components/RowGroup";
import Screen from "@/components/Screen";
import LeaveRow from "@/components/settings/LeaveRow";
import { leaveCompany } from "@/stores/account";
import {
  changeRole,
  createInvite,
  handOver,
  removeMember,
  revokeInvite,
  shareText,
  useCrew,
  wordsToShare,
} from "@/stores/members";
import { useSession } from "@/stores/session";
import { useUnsavedDrafts } from "@/stores/templateEditor";

export default function MembersScreen({ navigation, route }) {
  const { workspace, membership } = useSession();
  const { data: crew, error, reload } = useCrew();
  const drafts = useUnsavedDrafts().data?.length ?? 0;
  const [sheet, setSheet] = useState({ composing: route.params?.inviting });
  const { composing, invite, member } = sheet;
  const isOwner = membership.role === "owner";

  // Someone may have joined while a sheet showed them the code.
  function show(next) {
    setSheet(next);
    reload();
  }
  const close = () => show({});

  return (
    <Screen
      title="Members and codes"
      onBack={navigation.goBack}
      footer={
        error ? (
          <LoadProblem
            error={error}
            offlineTitle="Connect to manage members"
            onSignIn={() => navigation.navigate("SignInAgain")}
          />
        ) : (
          <Button
            title="Invite someone"
            icon={UserPlus}
            onPress={() => setSheet({ composing: true })}
          />
        )
      }
    >
      {!crew && !error && <Loading />}
      {crew && (
        <>
          <CrewLists
            {...{ crew, membership }}
            onInvite={(chosen) => setSheet({ invite: chosen })}
            onMember={(chosen) => setSheet({ member: chosen })}
          />
          <RowGroup>
            <LeaveRow
              companyName={workspace.name}
              isOwner={isOwner}
              drafts={drafts}
              onLeave={leaveCompany}
            />
          </RowGroup>
        </>
      )}
      {composing && (
        <NewInviteSheet
          isOwner={isOwner}
          onCreate={async (wanted) =>
            show({ invite: await createInvite(wanted) })
          }
          onClose={close}
        />
      )}
      {invite && (
        <InviteSheet
          invite={invite}
          words={wordsToShare(invite.code)}
          onShare={shareText}
          onRevoke={() => revokeInvite(invite.code).then(close)}
          onClose={close}
        />
      )}
      {member && (
        <MemberSheet
          {...{ member, isOwner }}
          onRole={async (role) => {
            await changeRole(member.userId, role);
            show({ member: { ...member, role } });
          }}
          onHandOver={() => handOver(member.userId).then(close)}
          onRemove={() => removeMember(member.userId).then(close)}
          onClose={close}
        />
      )}
    </Screen>
  );
}
