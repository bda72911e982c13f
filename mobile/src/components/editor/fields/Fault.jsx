import Labelled from "../../Labelled";

/** A field's error on its own, for a row that stands for a closed form. */
export default function Fault({ reason }) {
  return <Labelled error={reason} />;
}
