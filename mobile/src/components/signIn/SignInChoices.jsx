import Loading from "../Loading";
import OutcomeNotice from "./OutcomeNotice";
import ProviderButton from "./ProviderButton";

/** `providers` is undefined until the server has said which it offers. */
export default function SignInChoices({
  providers,
  unreachable,
  asking,
  outcome,
  onChoose,
}) {
  if (!providers) {
    return unreachable ? (
      <OutcomeNotice kind="offline" />
    ) : (
      <Loading message="Connecting…" />
    );
  }
  if (providers.length === 0) return <OutcomeNotice kind="noProviders" />;
  return (
    <>
      {outcome && <OutcomeNotice {...outcome} />}
      {providers.map((provider) => (
        <ProviderButton
          key={provider}
          provider={provider}
          busy={asking === provider}
          onPress={() => onChoose(provider)}
        />
      ))}
    </>
  );
}
