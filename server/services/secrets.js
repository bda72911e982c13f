import { createHash, randomBytes } from "node:crypto";

export const newSecret = () => randomBytes(32).toString("base64url");

/** Also PKCE's S256 transform. */
export const hashOf = (text) =>
  createHash("sha256").update(text).digest("base64url");
