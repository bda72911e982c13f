import { CircleAlert, CircleCheck, Info, TriangleAlert } from "./icons";

/** A state is never shown by colour alone, so each tone has an icon to fall back on. */
export default {
  neutral: Info,
  dark: Info,
  green: CircleCheck,
  amber: TriangleAlert,
  red: CircleAlert,
};
