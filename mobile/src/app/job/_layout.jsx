import Checklist from "./checklist";
import Practice from "./practice";

/** The screens of one job, by route name. */
export default {
  Checklist,
  Practice,
};
