import * as accounts from "./001-accounts.js";
import * as work from "./002-work.js";
import * as addresses from "./003-addresses.js";

export const migrations = {
  "001-accounts": accounts,
  "002-work": work,
  "003-addresses": addresses,
};
