import Attention from "./attention";
import Export from "./export";
import FinishedJobs from "./finishedJobs";
import JobReview from "./jobReview";
import SiteLog from "./siteLog";
import MembersScreen from "./members";
import templateScreens from "./templates/_layout";

/** The screens for owners and dispatchers, by route name. */
export default {
  ...templateScreens,
  Attention,
  Export,
  FinishedJobs,
  JobReview,
  SiteLog,
  Members: MembersScreen,
};
