import { createHash } from "node:crypto";
import * as Linking from "expo-linking";
import { openAuthSessionAsync } from "expo-web-browser";
import { askProvider } from "@/services/device/authSession";
import { watchInviteLinks } from "@/stores/joining";
import { usePreferences } from "@/stores/preferences";

jest.mock("@/services/device/serverUrl", () => ({
  serverUrl: "https://crew.example",
}));
jest.mock("@/services/database/drivers", () => ({}));
jest.mock("expo-web-browser", () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock("expo-linking", () => ({
  getLinkingURL: jest.fn(),
  addEventListener: jest.fn(),
}));
jest.mock("expo-constants", () => ({
  ...jest.requireActual("expo-constants"),
  __esModule: true,
  default: { executionEnvironment: "bare" },
}));
jest.mock("expo-crypto", () => {
  const crypto = jest.requireActual("node:crypto");
  return {
    ...jest.requireActual("expo-crypto"),
    getRandomValues: (bytes) => crypto.randomFillSync(bytes),
    digestStringAsync: async (algorithm, text, { encoding }) =>
      crypto.createHash(algorithm).update(text).digest(encoding),
  };
});

const returnWith = (fields) =>
  openAuthSessionAsync.mockImplementation(async (url, returnAddress) => {
    const state = new URL(url).searchParams.get("state");
    const query = new URLSearchParams({ state, ...fields });
    return { type: "success", url: `${returnAddress}?${query}` };
  });

test("a phone signs in by way of our server, and keeps the verifier to itself", async () => {
  returnWith({ code: "one-time" });
  const { code, verifier } = await askProvider("apple");

  const [address] = openAuthSessionAsync.mock.lastCall;
  const query = new URL(address).searchParams;
  expect(code).toBe("one-time");
  expect(address).toMatch(/^https:\/\/crew\.example\/auth\/apple\/start\?/);
  expect(address).not.toContain(verifier);
  expect(query.get("redirect_uri")).toBe("fieldservice://signed-in");
  expect(query.get("code_challenge")).toBe(
    createHash("sha256").update(verifier).digest("base64url"),
  );
});

test("a return that belongs to another attempt gives no code", async () => {
  returnWith({ code: "theirs", state: "another" });
  expect(await askProvider("google")).toEqual({ error: "state_mismatch" });
});

test.each(["cancel", "dismiss"])(
  "closing the browser with %s is a cancellation",
  async (type) => {
    openAuthSessionAsync.mockResolvedValue({ type });
    expect(await askProvider("google")).toEqual({ error: "access_denied" });
  },
);

test("an invite link fills in the code, with the app closed or open, and no other link does", () => {
  const code = () => usePreferences.getState().inviteCode;
  Linking.getLinkingURL.mockReturnValue("fieldservice://join/abc234");
  watchInviteLinks();
  expect(code()).toBe("ABC234");

  const [, open] = Linking.addEventListener.mock.lastCall;
  open({ url: "https://crew.example/join/XYZ789?from=sms" });
  expect(code()).toBe("XYZ789");

  open({ url: "fieldservice://signed-in?code=QRS456&state=s" });
  open({ url: "fieldservice://join/short" });
  expect(code()).toBe("XYZ789");
});
