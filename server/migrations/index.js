import * as accounts from "./001-accounts.js";

export const migrations = { "001-accounts": accounts };
