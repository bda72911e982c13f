import { dayAfter } from "@rules";
import { jobDetail, routeOfDay } from "@/services/database/queries/route";
import { openContact } from "@/services/device/contact";
import toast from "@/utils/toast";
import { useLiveQuery } from "./data";
import { useToday } from "./today";

export function useRouteOfDay(daysAhead) {
  const today = useToday();
  const date = dayAfter(today, daysAhead);
  return useLiveQuery(routeOfDay, { date, today }, { keepPrevious: true });
}

export const useJobDetail = (jobId) => useLiveQuery(jobDetail, { jobId });

/** `way` is "tel" or "sms". */
export const contact = (way, phone) =>
  openContact(way, phone).catch(() =>
    toast(`This device can't reach ${phone}. Use another phone.`, "red"),
  );
