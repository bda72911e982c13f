import { FlashList } from "@shopify/flash-list";
import { useLayoutEffect, useRef } from "react";
import { View } from "react-native";

// FlashList throws when a row's size arrives after the list has shrunk past it.
// So a size goes to the row's present handler, or nowhere once the row is gone.
function Cell({ onLayout, index, ...props }) {
  const present = useRef(null);
  useLayoutEffect(() => {
    present.current = onLayout;
    return () => (present.current = null);
  }, [onLayout]);
  return <View {...props} onLayout={(event) => present.current?.(event)} />;
}

/** A long list. It takes FlashList's props. */
export default function List(props) {
  return (
    <FlashList
      CellRendererComponent={Cell}
      maintainVisibleContentPosition={{ disabled: true }}
      {...props}
    />
  );
}
