import { idOf, is, materials, product, when } from "../authoring.js";
import {
  WITH_SALT,
  alkalinity,
  calcium,
  freeChlorine,
  ph,
  poolOrSpa,
  salt,
  sanitiser,
  stabiliser,
  volume,
} from "./water.js";

const SHELF = {
  liquidChlorine: product("Liquid chlorine", "fl oz", 12),
  calciumHypochlorite: product("Cal-hypo", "oz", 67),
  chlorineTablets: product("Chlorine tablets", "tablets"),
  bromineTablets: product("Bromine tablets", "tablets"),
  muriaticAcid: product("Muriatic acid", "fl oz", 31.4),
  sodaAsh: product("Soda ash", "oz"),
  sodiumBicarbonate: product("Sodium bicarbonate", "lb"),
  calciumChloride: product("Calcium chloride", "lb", 77),
  cyanuricAcid: product("Stabiliser", "oz"),
  salt: product("Pool salt", "lb"),
  algaecide: product("Algaecide", "fl oz"),
};

const dose = (chemical, test, target, fields) => ({
  id: `${SHELF[chemical].id}-${target}`,
  chemical,
  productId: SHELF[chemical].id,
  target,
  readingStepId: idOf(test),
  volumeStepId: idOf(volume),
  ...fields,
});

const inAPoolWith = (name) => when(is(poolOrSpa, "Pool"), is(sanitiser, name));

export const chemicalsAdded = materials(
  "Chemicals added",
  Object.values(SHELF),
);

export const chemicalsWithDoses = {
  ...chemicalsAdded,
  help: "Pump running, one product at a time. pH and shock doses are yours to judge.",
  doses: [
    dose("liquidChlorine", freeChlorine, 3),
    dose("sodiumBicarbonate", alkalinity, 100),
    dose("muriaticAcid", alkalinity, 100, { phStepId: idOf(ph) }),
    dose("calciumChloride", calcium, 250),
    dose("cyanuricAcid", stabiliser, 40, inAPoolWith("Chlorine")),
    dose("cyanuricAcid", stabiliser, 70, inAPoolWith("Salt")),
    dose("salt", salt, 3200, WITH_SALT),
  ],
};
