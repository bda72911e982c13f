import { useEffect } from "react";
import { isInviteCode, providerName } from "@rules";
import SignInChoices from "@/components/signIn/SignInChoices";
import TextLink from "@/components/TextLink";
import WelcomePanel from "@/components/WelcomePanel";
import { openPrivacyPage } from "@/stores/account";
import { usePreferences } from "@/stores/preferences";
import { useSession } from "@/stores/session";
import {
  forgetOutcome,
  signIn,
  useProviders,
  useSignIn,
} from "@/stores/signIn";

function greeting({ user, inviteCode }) {
  if (user) {
    return {
      title: "Sign in again",
      subtitle: `Use ${providerName(user.authProvider)}, as ${user.displayName}, to send your work. Anyone else who signs in sees none of it.`,
    };
  }
  if (isInviteCode(inviteCode)) {
    return {
      title: "You're invited",
      subtitle: `Sign in to join your crew with the code ${inviteCode}. It's free.`,
    };
  }
  return {
    title: "Every stop done,\nsignal or not",
    subtitle: "Routes and checklists for field crews. Free to sign up.",
  };
}

/** Also opens over the app when a session has lapsed. */
export default function SignInScreen({ navigation }) {
  const user = useSession((state) => state.user);
  const isRenewed = useSession((state) => Boolean(state.user) && !state.lapsed);
  const inviteCode = usePreferences((state) => state.inviteCode);
  const { provider, outcome } = useSignIn();
  const providers = useProviders();

  useEffect(() => forgetOutcome, []);
  useEffect(() => {
    if (isRenewed && navigation.canGoBack()) navigation.goBack();
  }, [isRenewed, navigation]);

  return (
    <WelcomePanel
      {...greeting({ user, inviteCode })}
      onBack={user ? navigation.goBack : undefined}
    >
      <SignInChoices
        providers={providers.data}
        unreachable={Boolean(providers.error)}
        asking={provider}
        outcome={outcome}
        onChoose={signIn}
      />
      <TextLink title="What we collect, and why" onPress={openPrivacyPage} />
    </WelcomePanel>
  );
}
