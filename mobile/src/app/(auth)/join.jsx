import Button from "@/components/Button";
import IconButton from "@/components/IconButton";
import { Settings } from "@/components/icons";
import JoinForm from "@/components/join/JoinForm";
import StandingNotice from "@/components/join/StandingNotice";
import LapsedBar from "@/components/signIn/LapsedBar";
import WelcomePanel from "@/components/WelcomePanel";
import { joinCompany, useInvitePreview } from "@/stores/joining";
import { setInviteCode, usePreferences } from "@/stores/preferences";
import { useSession, useSync } from "@/stores/session";

export default function JoinScreen({ navigation }) {
  const { user, removedFrom, lapsed } = useSession();
  const { online, pending } = useSync();
  const code = usePreferences((state) => state.inviteCode);
  const preview = useInvitePreview(code);
  const open = (name) => () => navigation.navigate(name);

  return (
    <WelcomePanel
      title="Join your crew"
      subtitle="Use the code from your dispatcher."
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
      <StandingNotice {...{ user, removedFrom, pending }} />
      <JoinForm
        {...{ code, preview, online }}
        onChange={setInviteCode}
        onJoin={joinCompany}
      />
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
