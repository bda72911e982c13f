import { useEffect, useRef } from "react";
import List from "../List";
import CustomerRow from "./CustomerRow";

export default function CustomerList({ search, onOpen }) {
  const list = useRef(null);
  useEffect(() => {
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [search.text]);
  return (
    <List
      ref={list}
      data={search.customers}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <CustomerRow customer={item} onOpen={onOpen} />}
      keyboardShouldPersistTaps="handled"
      onEndReached={search.showMore}
      onEndReachedThreshold={2}
      contentContainerStyle={{ paddingHorizontal: 16, paddingBottom: 8 }}
    />
  );
}
