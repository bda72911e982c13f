import IconButton from "../../IconButton";
import { ArrowUp } from "../../icons";

export default function MoveUpButton({ noun, number, onPress }) {
  return (
    <IconButton
      icon={ArrowUp}
      label={`Move ${noun.toLowerCase()} ${number} up`}
      disabled={number === 1}
      onPress={onPress}
    />
  );
}
