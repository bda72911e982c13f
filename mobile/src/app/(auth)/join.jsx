import Button from "@/components/Button";
import IconButton from "@/components/IconButton";
import { Settings } from "@/components/icons";
import JoinForm from "@/components/join/JoinForm";
import joinGreeting from "@/components/join/joinGreeting";
import Notice from "@/components/Notice";
import LapsedBar from "@/components/signIn/LapsedBar";
import WelcomePanel from "@/components/WelcomePanel";
import { joinCompany, useInvitePreview } from "@/stores/joining";
import { setInviteCode, usePreferences } from "@/stores/preferences";
import { useSession, useSync } from "@/stores/session";
import { unsentWords } from "@/utils/accountWords";

export default function JoinScreen({ navigation }) {
  const { user, removedFrom, lapsed } = useSession();
  const { online, pending } = useSync();
  const code = usePreferences((state) => state.inviteCode);
  const preview = useInvitePreview(code);
  const open = (name) => () => navigation.navigate(name);

  return (
    <WelcomePanel
      {...joinGreeting({ user, removedFrom })}
      right={
        <IconButton
          variant="bar"
          icon={Settings}
          label="Settings"
          onPress={open("Settings")}
        />
      }
    >
      {lapsed && (
        <LapsedBar className="rounded-card" onPress={open("SignInAgain")} />
      )}
      <JoinForm
        {...{ code, preview, online }}
        onChange={setInviteCode}
        onJoin={joinCompany}
      />
      {pending > 0 && (
        <Notice
          tone="amber"
          title={unsentWords(pending)}
          message="This phone keeps trying, even if you join another company."
        />
      )}
      <Button
        title="Start a company"
        variant="quiet"
        onPress={open("CreateCompany")}
      />
      <Button
        title="Try a checklist"
        variant="quiet"
        onPress={open("PracticeList")}
      />
    </WelcomePanel>
  );
}
