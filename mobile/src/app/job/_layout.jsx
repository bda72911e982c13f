import Checklist from "./checklist";
import JobDetail from "./jobDetail";
import Practice from "./practice";
import SyncStatus from "./syncStatus";

/** The screens of one job, by route name. */
export default {
  Checklist,
  JobDetail,
  Practice,
  SyncStatus,
};
