import Notice from "./Notice";

/** For a query of the phone's own database that failed. */
export default function Unreadable({ what }) {
  return (
    <Notice
      tone="red"
      title={`${what} couldn't be read`}
      message="Close the app and open it again."
    />
  );
}
