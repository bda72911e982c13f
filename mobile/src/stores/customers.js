import { useEffect, useState } from "react";
import {
  customerWithSites,
  loadSearchIndex,
  saveCustomer as saveCustomerRow,
  saveSite as saveSiteRow,
  searchCustomers,
} from "@/services/database";
import {
  deleteCustomerWithJobs,
  deleteSiteWithJobs,
  saveCustomerWithSite,
} from "@/services/database/operations/customers";
import {
  scheduledJobsAt,
  siteById,
} from "@/services/database/queries/planning";
import { read, run, useLiveQuery } from "./data";

// One screenful, as each row may be a read from disk. The list then asks for more.
const FIRST_PAGE = 12;

/**
 * `{text, setText, customers, loading, error, hasMore, showMore}`, and the text
 * again as `unmatched` when it finds nobody.
 */
export function useCustomerSearch() {
  const [input, setInput] = useState({ text: "", limit: FIRST_PAGE });
  const { data, ...status } = useLiveQuery(searchCustomers, input, {
    keepPrevious: true,
  });
  // Read while the keyboard opens, so that the first letter need not wait for it.
  // If this fails, so does the search, which says so.
  const isShown = Boolean(data);
  useEffect(() => {
    if (isShown) read(loadSearchIndex).catch(() => {});
  }, [isShown]);
  const hasMore = data?.length >= input.limit;
  return {
    text: input.text,
    setText: (text) => setInput({ text, limit: FIRST_PAGE }),
    customers: data,
    unmatched: data?.length === 0 ? input.text : undefined,
    ...status,
    hasMore,
    // Doubling keeps a long scroll's cost in step with its length.
    showMore: () => hasMore && setInput({ ...input, limit: input.limit * 2 }),
  };
}

export const useCustomer = (customerId) =>
  useLiveQuery(customerWithSites, { customerId });

export const useSite = (siteId) => useLiveQuery(siteById, { siteId });

/** `owner` is `{siteId}` or `{customerId}`. */
export const useScheduledJobCount = (owner) =>
  useLiveQuery(scheduledJobsAt, owner).data?.length ?? 0;

export const addCustomer = (input) => run(saveCustomerWithSite, input);
export const saveCustomer = (fields) => run(saveCustomerRow, fields);
export const saveSite = (fields) => run(saveSiteRow, fields);
export const deleteCustomer = (id) => run(deleteCustomerWithJobs, { id });
export const deleteSite = (id) => run(deleteSiteWithJobs, { id });
