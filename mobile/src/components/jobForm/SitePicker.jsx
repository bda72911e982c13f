import { useState } from "react";
import Button from "../Button";
import Choice from "../Choice";
import CustomerSearch from "../customers/CustomerSearch";
import EmptyState from "../EmptyState";
import { ChevronDown, Plus } from "../icons";
import Labelled from "../Labelled";
import PickerBox from "../PickerBox";
import Sheet from "../Sheet";

const optionsOf = (customers) =>
  customers.flatMap(({ name, sites }) =>
    sites.map(({ id, address }) => ({ value: id, label: address, hint: name })),
  );

/** `search` is `{text, setText, customers, hasMore, showMore}`: the sites are too many to hold. */
export default function SitePicker({
  site,
  customer,
  error,
  search,
  onChange,
  onAddCustomer,
}) {
  const [open, setOpen] = useState(false);
  const options = optionsOf(search.customers ?? []);
  const closeAnd = (action) => (value) => {
    setOpen(false);
    action(value);
  };
  return (
    <Labelled label="Site" error={error}>
      <PickerBox
        label="Site"
        placeholder="Choose"
        text={site ? `${customer?.name}, ${site.address}` : undefined}
        icon={ChevronDown}
        error={error}
        onPress={() => setOpen(true)}
      />
      <Sheet
        tall
        visible={open}
        title="Site"
        onClose={() => setOpen(false)}
        pinned={
          <CustomerSearch value={search.text} onChangeText={search.setText} />
        }
        footer={
          <Button
            variant="quiet"
            icon={Plus}
            title="Add a customer"
            onPress={closeAnd(onAddCustomer)}
          />
        }
      >
        <Choice
          hideLabel
          label="Site"
          options={options}
          value={site?.id}
          onChange={closeAnd(onChange)}
        />
        {search.hasMore && (
          <Button variant="quiet" title="Show more" onPress={search.showMore} />
        )}
        {options.length === 0 && (
          <EmptyState
            title={search.text ? "No match" : "No customers yet"}
            message="Add the customer here, and carry on with the job."
          />
        )}
      </Sheet>
    </Labelled>
  );
}
