import {
  dayRoute,
  deleteJob as deleteJobRow,
  nextJob,
  reopenJob as reopenJobRow,
} from "@/services/database";
import * as operations from "@/services/database/operations/planning";
import * as queries from "@/services/database/queries/planning";
import { run, useLiveQuery } from "./data";
import { useToday } from "./today";

const STEADY = { keepPrevious: true };

export const useJobChoices = (input) =>
  useLiveQuery(queries.jobChoices, input, STEADY);

export const useWorkerRoute = ({ date, assigneeId }) =>
  useLiveQuery(dayRoute, { date, assigneeId }, STEADY);

export const useDayBoard = (date, today) =>
  useLiveQuery(queries.dayBoard, { date, today }, STEADY);

export const useMovableStops = (jobIds) =>
  useLiveQuery(queries.movableStops, { jobIds });

export const useCopyPlan = (range) =>
  useLiveQuery(queries.copyPlan, range, STEADY);

export const useSetupStep = () => useLiveQuery(queries.nextSetupStep).data;

export const useHasOwnJob = () =>
  Boolean(useLiveQuery(nextJob, { date: useToday() }).data);

export const scheduleJob = (fields) => run(operations.scheduleJob, fields);
export const placeJob = (id, place) => run(operations.placeJob, { id, place });
export const moveJobs = (move) => run(operations.moveJobs, move);
export const copyJobs = (range) => run(operations.copyJobs, range);
export const deleteJob = (id) => run(deleteJobRow, { id });
export const reopenJob = (id) => run(reopenJobRow, { id });
export const dismissSetup = () => run(operations.dismissSetup);
