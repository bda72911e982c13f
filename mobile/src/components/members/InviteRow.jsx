import { Ban, Check, QrCode } from "../icons";
import Row from "../Row";
import StatusPill from "../StatusPill";
import Text from "../Text";
import { inviteTerms, whoJoined, whyEnded } from "./inviteWords";

export default function InviteRow({ invite, onPress }) {
  const look = invite.usable
    ? { icon: QrCode, tone: "dark", subtitle: inviteTerms(invite), onPress }
    : {
        trailing: (
          <StatusPill
            icon={invite.usesLeft === 0 ? Check : Ban}
            text={whyEnded(invite)}
          />
        ),
      };
  return (
    <Row title={invite.code} {...look}>
      {invite.joined.length > 0 && (
        <Text variant="small" tone="soft">
          {whoJoined(invite)}
        </Text>
      )}
    </Row>
  );
}
