import Toggle from "../../Toggle";

export default function SwitchField({ field, ...props }) {
  return <Toggle value={field.value} onChange={field.set} {...props} />;
}
