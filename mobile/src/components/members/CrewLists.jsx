import RowGroup from "../RowGroup";
import InviteRow from "./InviteRow";
import MemberRow from "./MemberRow";

const mayManage = (role, member) =>
  role === "owner" ? member.role !== "owner" : member.role === "worker";

export default function CrewLists({ crew, membership, onInvite, onMember }) {
  const codes = (title, usable) => {
    const invites = crew.inviteCodes.filter((each) => each.usable === usable);
    if (invites.length === 0) return null;
    return (
      <RowGroup title={title}>
        {invites.map((invite) => (
          <InviteRow
            key={invite.code}
            invite={invite}
            onPress={() => onInvite(invite)}
          />
        ))}
      </RowGroup>
    );
  };
  return (
    <>
      {codes("Open codes", true)}
      <RowGroup title="Members">
        {crew.members.map((member) => (
          <MemberRow
            key={member.userId}
            member={member}
            isYou={member.userId === membership.userId}
            onPress={
              mayManage(membership.role, member)
                ? () => onMember(member)
                : undefined
            }
          />
        ))}
      </RowGroup>
      {codes("Past codes", false)}
    </>
  );
}
