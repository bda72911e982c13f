import { ROLE_NAMES } from "@/utils/accountWords";
import Row from "../Row";

const initial = (name) => [...name][0].toUpperCase();

export default function MemberRow({ member, isYou, onPress }) {
  const role = ROLE_NAMES[member.role];
  return (
    <Row
      badge={initial(member.displayName)}
      tone={isYou ? "dark" : "neutral"}
      title={member.displayName}
      subtitle={isYou ? `${role} · you` : role}
      onPress={onPress}
    />
  );
}
