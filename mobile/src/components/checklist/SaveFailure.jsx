import Notice from "../Notice";

export default function SaveFailure({ failure }) {
  return <Notice tone="red" title="Not saved" message={failure.message} />;
}
