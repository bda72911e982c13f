import { useCallback } from "react";
import { View } from "react-native";
import Button from "@/components/Button";
import CustomerList from "@/components/customers/CustomerList";
import CustomerSearch from "@/components/customers/CustomerSearch";
import EmptyState from "@/components/EmptyState";
import { MapPin, Plus, Search } from "@/components/icons";
import Screen from "@/components/Screen";
import WaitingScreen from "@/components/WaitingScreen";
import { useCustomerSearch } from "@/stores/customers";

const NO_MATCH = {
  icon: Search,
  title: "No match",
  message: "Try fewer letters, or add the customer.",
};
const NOBODY = {
  icon: MapPin,
  title: "No customers yet",
  message: "Add one with its address, and then schedule a job there.",
};

export default function CustomersScreen({ navigation }) {
  const search = useCustomerSearch();
  const header = { title: "Customers and sites", onBack: navigation.goBack };
  const open = useCallback(
    ({ id }) => navigation.navigate("Customer", { customerId: id }),
    [navigation],
  );
  const add = () =>
    navigation.navigate("CustomerForm", {
      after: "open",
      searched: search.unmatched,
    });

  if (!search.customers) return <WaitingScreen {...header} query={search} />;
  return (
    <Screen
      {...header}
      scroll={false}
      pinned={
        <View className="px-4 py-3">
          <CustomerSearch value={search.text} onChangeText={search.setText} />
        </View>
      }
      footer={<Button icon={Plus} title="Add a customer" onPress={add} />}
    >
      {search.customers.length > 0 ? (
        <CustomerList search={search} onOpen={open} />
      ) : (
        <EmptyState {...(search.text ? NO_MATCH : NOBODY)} />
      )}
    </Screen>
  );
}
