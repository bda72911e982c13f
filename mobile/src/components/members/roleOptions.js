import { ROLE_NAMES } from "@/utils/accountWords";

export default ["worker", "dispatcher"].map((value) => ({
  value,
  label: ROLE_NAMES[value],
}));
