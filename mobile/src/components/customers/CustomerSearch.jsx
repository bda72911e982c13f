import { Search } from "../icons";
import TextField from "../TextField";

export default function CustomerSearch(props) {
  return (
    <TextField
      hideLabel
      label="Search customers"
      placeholder="Name, address or phone"
      icon={Search}
      autoCorrect={false}
      returnKeyType="search"
      {...props}
    />
  );
}
