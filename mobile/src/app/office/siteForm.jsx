import { siteSchema } from "@rules";
import ConfirmButton from "@/components/ConfirmButton";
import { whatGoesWith } from "@/components/customers/deletionWords";
import SiteFields from "@/components/customers/SiteFields";
import FormScreen from "@/components/FormScreen";
import { Trash } from "@/components/icons";
import useEditing from "@/components/useEditing";
import useForm from "@/components/useForm";
import WaitingScreen from "@/components/WaitingScreen";
import {
  deleteSite,
  saveSite,
  useScheduledJobCount,
  useSite,
} from "@/stores/customers";
import { pinFields, useSitePin } from "@/stores/sitePin";

function SiteForm({ site }) {
  const { id } = site;
  const form = useForm(siteSchema, site);
  const sitePin = useSitePin(form.values.address, site);
  const scheduledJobs = useScheduledJobCount({ siteId: id });
  const { frame, finish } = useEditing({
    ...form,
    changed: form.changed || sitePin.setByHand,
  });

  const save = form.whenValid((values) => {
    finish(
      () => saveSite({ ...values, ...pinFields(sitePin), id }),
      "Site saved",
    );
  });

  return (
    <FormScreen
      {...frame}
      title={id ? "Edit site" : "New site"}
      saveTitle="Save site"
      onSave={save}
    >
      <SiteFields form={form} sitePin={sitePin} />
      {id && (
        <ConfirmButton
          icon={Trash}
          title="Delete site"
          question={`Delete ${site.address}?`}
          message={whatGoesWith(scheduledJobs)}
          confirmTitle="Delete"
          onConfirm={() => finish(() => deleteSite(id), "Site deleted")}
        />
      )}
    </FormScreen>
  );
}

export default function SiteFormScreen({ navigation, route }) {
  const { customerId, siteId } = route.params;
  const query = useSite(siteId);
  if (!siteId) return <SiteForm site={{ customerId, address: "" }} />;
  if (query.data) return <SiteForm site={query.data} />;
  return (
    <WaitingScreen
      title="Edit site"
      onBack={navigation.goBack}
      query={query}
      gone="This site was deleted"
    />
  );
}
