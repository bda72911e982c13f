import Button from "../../Button";
import { Plus } from "../../icons";

export default function AddButton({ count, most, ...props }) {
  return (
    <Button
      variant="quiet"
      icon={Plus}
      disabled={count >= most}
      reason={`${most} is the most.`}
      {...props}
    />
  );
}
