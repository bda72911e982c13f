import { counted } from "@/utils/counted";

export const whatGoesWith = (scheduledJobs) =>
  scheduledJobs > 0
    ? `This also deletes ${counted(scheduledJobs, "scheduled job")}. Work that was done is kept.`
    : "Work that was done is kept.";
