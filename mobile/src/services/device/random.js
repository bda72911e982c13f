import { getRandomBytesAsync } from "expo-crypto";

export { randomUUID } from "expo-crypto";

// The synchronous call can fall back to Math.random.
export async function randomHex(byteCount) {
  const bytes = await getRandomBytesAsync(byteCount);
  const pairs = Array.from(bytes, (byte) => byte.toString(16).padStart(2, "0"));
  return pairs.join("");
}
