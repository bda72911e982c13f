import { CLOSING_TERMS } from "@rules";
import { ROLE_NAMES } from "@/utils/accountWords";
import Choice from "../Choice";

export const NOBODY = "nobody";

export default function SuccessorChoice({ companyName, members, ...props }) {
  const options = [
    ...members.map(({ userId, displayName, role }) => ({
      value: userId,
      label: `Hand it to ${displayName}`,
      hint: ROLE_NAMES[role],
    })),
    {
      value: NOBODY,
      label: "Close it",
      hint: CLOSING_TERMS,
    },
  ];
  return (
    <Choice
      label={`You own ${companyName}. What should happen to it?`}
      options={options}
      {...props}
    />
  );
}
