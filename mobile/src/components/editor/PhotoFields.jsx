import { LIMITS } from "@rules";
import NumberField from "./fields/NumberField";

export default function PhotoFields({ field }) {
  return (
    <NumberField
      whole
      label="Photos needed"
      placeholder="1"
      hint={`A step holds up to ${LIMITS.photosPerStep}.`}
      field={field.at("minPhotos")}
    />
  );
}
