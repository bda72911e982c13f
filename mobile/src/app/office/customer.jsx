import Button from "@/components/Button";
import ConfirmButton from "@/components/ConfirmButton";
import { whatGoesWith } from "@/components/customers/deletionWords";
import SiteCard from "@/components/customers/SiteCard";
import FormScreen from "@/components/FormScreen";
import GroupHeading from "@/components/GroupHeading";
import IconButton from "@/components/IconButton";
import { Pencil, Plus, Trash } from "@/components/icons";
import Row from "@/components/Row";
import RowGroup from "@/components/RowGroup";
import Text from "@/components/Text";
import useEditing from "@/components/useEditing";
import WaitingScreen from "@/components/WaitingScreen";
import {
  deleteCustomer,
  useCustomer,
  useScheduledJobCount,
} from "@/stores/customers";

export default function CustomerScreen({ navigation, route }) {
  const { customerId } = route.params;
  const { navigate, goBack } = navigation;
  const query = useCustomer(customerId);
  const scheduledJobs = useScheduledJobCount({ customerId });
  const { frame, finish } = useEditing();
  const header = { title: "Customer", onBack: goBack };
  const customer = query.data;

  if (!customer || customer.deletedAt || customer.withdrawn) {
    return (
      <WaitingScreen
        {...header}
        query={query}
        gone="This customer was deleted"
      />
    );
  }
  return (
    <FormScreen {...frame} {...header}>
      <RowGroup>
        <Row
          title={customer.name}
          subtitle={customer.phone}
          actions={
            <IconButton
              icon={Pencil}
              label="Edit customer"
              onPress={() => navigate("CustomerForm", { customerId })}
            />
          }
        >
          {customer.notes ? <Text>{customer.notes}</Text> : null}
        </Row>
      </RowGroup>
      <GroupHeading title="Sites" detail={customer.sites.length} />
      {customer.sites.map((site) => (
        <SiteCard
          key={site.id}
          site={site}
          onEdit={() => navigate("SiteForm", { customerId, siteId: site.id })}
          onSchedule={() => navigate("JobForm", { siteId: site.id })}
          onOpenLog={() => navigate("SiteLog", { siteId: site.id })}
        />
      ))}
      <Button
        variant="quiet"
        icon={Plus}
        title="Add a site"
        onPress={() => navigate("SiteForm", { customerId })}
      />
      <ConfirmButton
        icon={Trash}
        title="Delete customer"
        question={`Delete ${customer.name}?`}
        message={whatGoesWith(scheduledJobs)}
        confirmTitle="Delete"
        onConfirm={() =>
          finish(() => deleteCustomer(customerId), "Customer deleted")
        }
      />
    </FormScreen>
  );
}
