import { Linking } from "react-native";

/** The first number in text such as "Home (602) 555-0101 x12", as a dialler takes it. */
const diallable = (phone) =>
  /\+?[\d\s().‐-―-]*\d[\d\s().‐-―-]{4,}/
    .exec(phone)?.[0]
    .replace(/[^+\d]/g, "") ?? "";

/** Opens the dialler ("tel") or a new text ("sms"). Neither sends by itself. */
export const openContact = (way, phone) =>
  Linking.openURL(`${way}:${diallable(phone)}`);
