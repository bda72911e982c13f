import Attention from "./attention";
import CopyForward from "./copyForward";
import Customer from "./customer";
import CustomerForm from "./customerForm";
import Customers from "./customers";
import DayBoard from "./dayBoard";
import Export from "./export";
import FinishedJobs from "./finishedJobs";
import JobForm from "./jobForm";
import JobReview from "./jobReview";
import MembersScreen from "./members";
import MoveStops from "./moveStops";
import RouteOrder from "./routeOrder";
import SiteForm from "./siteForm";
import SiteLog from "./siteLog";
import templateScreens from "./templates/_layout";

/** The screens for owners and dispatchers, by route name. */
export default {
  ...templateScreens,
  Attention,
  CopyForward,
  Customer,
  CustomerForm,
  Customers,
  DayBoard,
  Export,
  FinishedJobs,
  JobForm,
  JobReview,
  MoveStops,
  RouteOrder,
  SiteForm,
  SiteLog,
  Members: MembersScreen,
};
