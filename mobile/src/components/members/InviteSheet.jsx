import { useState } from "react";
import { View } from "react-native";
import AttemptDialog from "../AttemptDialog";
import Button from "../Button";
import { Share } from "../icons";
import Notice from "../Notice";
import Sheet from "../Sheet";
import Text from "../Text";
import useAttempt from "../useAttempt";
import { inviteTerms } from "./inviteWords";
import QrPicture from "./QrPicture";

/** `words` are the `link` and the `message` that carry this code. */
export default function InviteSheet({
  invite,
  words,
  onShare,
  onRevoke,
  onClose,
}) {
  const { attempt, problem } = useAttempt();
  const [copied, setCopied] = useState(null);
  const [revoking, setRevoking] = useState(false);
  const share = (what) => () =>
    attempt(async () => setCopied((await onShare(words[what])).copied && what));

  const footer = (
    <>
      {problem && <Notice tone="red" message={problem} />}
      <Button
        title={copied === "message" ? "Message copied" : "Share message"}
        icon={Share}
        onPress={share("message")}
      />
      <View className="flex-row gap-2">
        <Button
          title={copied === "link" ? "Link copied" : "Share link"}
          variant="quiet"
          className="flex-1"
          onPress={share("link")}
        />
        <Button
          title="Revoke"
          variant="danger"
          className="flex-1"
          onPress={() => setRevoking(true)}
        />
      </View>
    </>
  );

  return (
    <Sheet visible title="Share this code" onClose={onClose} footer={footer}>
      <View className="items-center">
        <Text selectable variant="display" className="tracking-[6px]">
          {invite.code}
        </Text>
        <Text variant="small" tone="soft" className="text-center">
          {inviteTerms(invite)}
        </Text>
        <QrPicture text={words.link} label={`QR code for ${words.link}`} />
        <Text variant="small" tone="soft" className="text-center">
          Their phone's camera can scan this.
        </Text>
      </View>
      {revoking && (
        <AttemptDialog
          title={`Revoke ${invite.code}?`}
          message="Nobody else can join with it. Those who already have stay."
          confirmTitle="Revoke code"
          onConfirm={onRevoke}
          onCancel={() => setRevoking(false)}
        />
      )}
    </Sheet>
  );
}
