import { useState } from "react";
import { isFinished, jobFormSchema } from "@rules";
import ConfirmButton from "@/components/ConfirmButton";
import FormScreen from "@/components/FormScreen";
import { Trash } from "@/components/icons";
import FinishedJob from "@/components/jobForm/FinishedJob";
import JobFields from "@/components/jobForm/JobFields";
import SitePicker from "@/components/jobForm/SitePicker";
import Notice from "@/components/Notice";
import useEditing from "@/components/useEditing";
import useForm from "@/components/useForm";
import WaitingScreen from "@/components/WaitingScreen";
import { useCustomerSearch } from "@/stores/customers";
import {
  deleteJob,
  reopenJob,
  scheduleJob,
  useJobChoices,
  useWorkerRoute,
} from "@/stores/planning";
import { useToday } from "@/stores/today";
import { relativeDay } from "@/utils/dates";

function DeleteJob({ job, finish }) {
  return (
    <ConfirmButton
      icon={Trash}
      title="Delete job"
      question="Delete this job?"
      message="It leaves the worker's route. Work that was done is kept."
      confirmTitle="Delete"
      onConfirm={() => finish(() => deleteJob(job.id), "Job deleted")}
    />
  );
}

function Finished({ navigation, choices }) {
  const { job } = choices;
  const { frame, finish } = useEditing();
  return (
    <FormScreen {...frame} title="Job">
      <FinishedJob
        {...choices}
        onReview={() => navigation.navigate("JobReview", { jobId: job.id })}
        onReopen={() => finish(() => reopenJob(job.id), "Job reopened")}
      />
      <DeleteJob job={job} finish={finish} />
    </FormScreen>
  );
}

function JobForm({ navigation, choices, date }) {
  const { job, suggested, site, customer } = choices;
  const today = useToday();
  const form = useForm(jobFormSchema({ today, heldDate: job?.date }), {
    ...(job ?? { ...suggested, date: date ?? today }),
    siteId: site?.id,
  });
  const route = useWorkerRoute(form.values).data ?? [];
  const search = useCustomerSearch();
  const [firstSiteId] = useState(site?.id);
  const siteChanged = site?.id !== firstSiteId;
  const { frame, finish } = useEditing({
    ...form,
    changed: form.changed || siteChanged,
  });

  const save = form.whenValid((values) => {
    finish(
      () => scheduleJob({ ...values, id: job?.id, place: form.values.place }),
      job ? "Job saved" : `Scheduled: ${relativeDay(values.date)}`,
    );
  });

  return (
    <FormScreen
      {...frame}
      title={job ? "Edit job" : "New job"}
      saveTitle={job ? "Save job" : "Schedule job"}
      onSave={save}
    >
      {job?.status === "started" && (
        <Notice
          tone="amber"
          title="Work has started"
          message="The visit keeps its site and checklist, and its answers still arrive."
        />
      )}
      <SitePicker
        {...{ site, customer, search }}
        error={form.picked("siteId").error}
        onChange={(siteId) => navigation.setParams({ siteId })}
        onAddCustomer={() =>
          navigation.navigate("CustomerForm", {
            after: "job",
            searched: search.unmatched,
          })
        }
      />
      <JobFields {...{ form, choices, route }} />
      {job && <DeleteJob job={job} finish={finish} />}
    </FormScreen>
  );
}

/** The chosen site is a route param, so that the customer form can hand one back. */
export default function JobFormScreen({ navigation, route }) {
  const { jobId, siteId, date } = route.params ?? {};
  const query = useJobChoices({ jobId, siteId });
  const choices = query.data;
  if (!choices || (jobId && !choices.job)) {
    return (
      <WaitingScreen
        title="Job"
        onBack={navigation.goBack}
        query={query}
        gone="This job was deleted"
      />
    );
  }
  if (choices.job && isFinished(choices.job)) {
    return <Finished {...{ navigation, choices }} />;
  }
  return <JobForm {...{ navigation, choices, date }} />;
}
