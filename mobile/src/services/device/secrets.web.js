// A browser has no keystore. Each secret is sealed with a key that scripts can
// use but not read; whoever has the browser's profile can still open it.
import { createStore, del, get, set } from "idb-keyval";

const store = createStore("secrets", "secrets");

export const secrets = {
  async get(name) {
    const entry = await get(name, store);
    if (!entry) return null;
    const { key, iv, sealed } = entry;
    return new TextDecoder().decode(
      await crypto.subtle.decrypt({ name: "AES-GCM", iv }, key, sealed),
    );
  },

  async set(name, value) {
    const key = await crypto.subtle.generateKey(
      { name: "AES-GCM", length: 256 },
      false,
      ["encrypt", "decrypt"],
    );
    const iv = crypto.getRandomValues(new Uint8Array(12));
    const sealed = await crypto.subtle.encrypt(
      { name: "AES-GCM", iv },
      key,
      new TextEncoder().encode(value),
    );
    await set(name, { key, iv, sealed }, store);
  },

  remove: (name) => del(name, store),
};
