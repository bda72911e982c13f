import { LIMITS } from "@rules";
import { View } from "react-native";
import Button from "../Button";
import { Plus } from "../icons";
import { newForm, productsToOffer } from "./materialForm";

/** These stay in view however many suggested doses scroll above them. */
export default function MaterialButtons({ item, lastAnswer, actions }) {
  const count = Array.isArray(item.value) ? item.value.length : 0;
  return (
    <View className="flex-row gap-2 px-4 py-2">
      {count < LIMITS.materialsPerStep && (
        <Button
          tall
          guarded
          title="Add a product"
          icon={count > 0 ? Plus : undefined}
          className="shrink grow"
          variant="quiet"
          onPress={() =>
            actions.editDraft(
              newForm(productsToOffer(item.step, lastAnswer), count),
            )
          }
        />
      )}
      {count === 0 && (
        <Button
          tall
          guarded
          title="None used"
          variant={item.result?.boolValue === false ? "main" : "quiet"}
          className="shrink grow"
          onPress={() =>
            actions.answer({ boolValue: false }, { movesOn: true })
          }
        />
      )}
    </View>
  );
}
