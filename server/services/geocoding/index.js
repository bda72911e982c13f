import { refusal } from "../../errors.js";
import {
  addressesOfHouses,
  hasAddresses,
  pinlessSites,
  pinSite,
} from "../../queries/addresses.js";
import { inRevision } from "../../queries/revisions.js";
import { rowTestOf, streetsIn } from "./typedAddress.js";

// About 200 m: the doors of one block of flats, or one house from two sources.
const SAME_PLACE_DEGREES = 0.002;

const isSamePlace = (one, other) =>
  one.house === other.house &&
  Math.hypot(
    one.lat - other.lat,
    (one.lng - other.lng) * Math.cos((one.lat * Math.PI) / 180),
  ) < SAME_PLACE_DEGREES;

/** A large complex has doors far apart, but one street, town and postcode. */
const isSameComplex = (one, other) =>
  one.unit !== other.unit &&
  Boolean(one.town || one.postcode) &&
  ["house", "town", "region", "postcode"].every(
    (part) => one[part] === other[part],
  );

/** The one place that the address can mean, as `{lat, lng}`, or else null. */
export async function findPin(db, address) {
  const streets = new Map(streetsIn(address).map((each) => [each.house, each]));
  if (streets.size === 0) return null;
  const candidates = await addressesOfHouses(db, [...streets.keys()]);
  const houses = new Set(candidates.map(({ house }) => house));
  const rows = [...houses].flatMap((house) =>
    candidates
      .filter((row) => row.house === house)
      .filter(rowTestOf(streets.get(house))),
  );
  const door =
    rows.find((row) => row.unit === streets.get(row.house).unit) ??
    rows.find((row) => !row.unit);
  const best = door ?? rows[0];
  const certain = rows.every(
    (row) => isSamePlace(best, row) || (door && isSameComplex(door, row)),
  );
  return best && certain ? { lat: best.lat, lng: best.lng } : null;
}

export async function geocode({ db }, caller, { address }) {
  const pin = await findPin(db, address);
  if (pin) return pin;
  const known = await hasAddresses(db);
  throw refusal(known ? "address_not_found" : "no_address_table");
}

/** Pins the sites that the table now knows, and gives how many there were. */
export async function pinWaitingSites({ db, now }) {
  let pinned = 0;
  for (const site of await pinlessSites(db)) {
    const pin = await findPin(db, site.address);
    if (!pin) continue;
    const updatedAt = now().toISOString();
    const { changed } = await inRevision(
      db,
      site.workspaceId,
      async (trx, rev) => ({
        changed: await pinSite(trx, site, { ...pin, rev, updatedAt }),
      }),
    );
    if (changed) pinned += 1;
  }
  return pinned;
}
