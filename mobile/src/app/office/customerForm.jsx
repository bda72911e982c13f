import { customerSchema, siteSchema } from "@rules";
import CustomerFields from "@/components/customers/CustomerFields";
import { fieldsFromSearch } from "@/components/customers/fieldsFromSearch";
import SiteFields from "@/components/customers/SiteFields";
import FormScreen from "@/components/FormScreen";
import useEditing from "@/components/useEditing";
import useForm from "@/components/useForm";
import WaitingScreen from "@/components/WaitingScreen";
import { addCustomer, saveCustomer, useCustomer } from "@/stores/customers";
import { pinFields, useSitePin } from "@/stores/sitePin";

const withFirstSite = customerSchema.extend(
  siteSchema.pick({ address: true, accessNotes: true }).shape,
);

// Where a new customer leads, by the route's `after`.
const AFTER = {
  back: (navigation) => navigation.goBack(),
  open: (navigation, { customerId }) =>
    navigation.replace("Customer", { customerId }),
  job: (navigation, { id }) =>
    navigation.popTo("JobForm", { siteId: id }, { merge: true }),
};

function NewCustomer({ navigation, after = "back", searched }) {
  const form = useForm(withFirstSite, {
    name: "",
    address: "",
    ...fieldsFromSearch(searched),
  });
  const sitePin = useSitePin(form.values.address);
  const { frame, finish } = useEditing({
    ...form,
    changed: form.changed || sitePin.setByHand,
  });

  const save = form.whenValid((values) => {
    const { address, accessNotes, ...customer } = values;
    const site = { address, accessNotes, ...pinFields(sitePin) };
    finish(
      () => addCustomer({ customer, site }),
      "Customer saved",
      (saved) => AFTER[after](navigation, saved),
    );
  });

  return (
    <FormScreen
      {...frame}
      title="New customer"
      saveTitle="Save customer"
      onSave={save}
    >
      <CustomerFields form={form}>
        <SiteFields form={form} sitePin={sitePin} />
      </CustomerFields>
    </FormScreen>
  );
}

function EditCustomer({ customer }) {
  const form = useForm(customerSchema, customer);
  const { frame, finish } = useEditing(form);

  const save = form.whenValid((values) => {
    finish(
      () => saveCustomer({ ...values, id: customer.id }),
      "Customer saved",
    );
  });

  return (
    <FormScreen
      {...frame}
      title="Edit customer"
      saveTitle="Save customer"
      onSave={save}
    >
      <CustomerFields form={form} />
    </FormScreen>
  );
}

export default function CustomerFormScreen({ navigation, route }) {
  const { customerId, after, searched } = route.params ?? {};
  const query = useCustomer(customerId);
  if (!customerId) return <NewCustomer {...{ navigation, after, searched }} />;
  if (query.data) return <EditCustomer customer={query.data} />;
  return (
    <WaitingScreen
      title="Edit customer"
      onBack={navigation.goBack}
      query={query}
      gone="This customer was deleted"
    />
  );
}
