import { scheduledJobsAt } from "../queries/planning.js";
import {
  deleteCustomer,
  deleteJob,
  deleteSite,
  saveCustomer,
  saveSite,
} from "./records.js";

export async function saveCustomerWithSite(tx, { customer, site }) {
  const { id: customerId } = await saveCustomer(tx, customer);
  return saveSite(tx, { ...site, customerId });
}

async function deleteScheduledJobs(tx, owner) {
  for (const job of await scheduledJobsAt(tx, owner)) await deleteJob(tx, job);
}

/** Nobody should drive to a customer who has gone. Begun and finished jobs stay. */
export async function deleteCustomerWithJobs(tx, { id }) {
  await deleteScheduledJobs(tx, { customerId: id });
  await deleteCustomer(tx, { id });
}

export async function deleteSiteWithJobs(tx, { id }) {
  await deleteScheduledJobs(tx, { siteId: id });
  await deleteSite(tx, { id });
}
