import { memo } from "react";
import { counted } from "@/utils/counted";
import Row from "../Row";
import RowGroup from "../RowGroup";

function whereIs({ sites: [first, ...others] }) {
  if (!first) return "No site yet";
  if (others.length === 0) return first.address;
  return `${first.address} and ${counted(others.length, "more site")}`;
}

function CustomerRow({ customer, onOpen }) {
  return (
    <RowGroup className="pb-2">
      <Row
        title={customer.name}
        subtitle={whereIs(customer)}
        onPress={() => onOpen(customer)}
      />
    </RowGroup>
  );
}

export default memo(CustomerRow);
