import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import {
  INVITE_ALPHABET,
  inviteLink,
  inviteMessage,
  isInviteCode,
  readInviteCode,
} from "../index.js";

test("a code is read however it was typed or pasted", () => {
  for (const typed of [
    "K7OI4M",
    " k7oi4m\n",
    "k7o-i4m",
    "K7O – I4M",
    "k 7 0 1 4 m",
    "https://crew.example/join/K7OI4M?utm=sms",
    "fieldservice://join/k7oi4m",
    "Hi Sam, your code is k7oi4m. See you MONDAY",
    "Code: K7O-I4M",
    "Use the code before Monday: K7OI4M",
    "Join ACMECO with the code K7OI4M",
  ]) {
    assert.equal(readInviteCode(typed), "K7OI4M", typed);
  }
});

test("part of a code, or too much of one, is not made whole", () => {
  assert.equal(readInviteCode("k7-o"), "K7O");
  for (const typed of ["", "k7-o", "K7OI4MM", "see you tomorrow"]) {
    assert.equal(isInviteCode(readInviteCode(typed)), false, typed);
  }
});

test("a shared message gives back its code, whatever the company is called", () => {
  const characters = fc.constantFrom(...INVITE_ALPHABET);
  const codes = fc.string({ unit: characters, minLength: 6, maxLength: 6 });
  const names = fc.oneof(fc.string(), fc.constant("Code GREENS Ltd"));
  fc.assert(
    fc.property(codes, names, (code, workspaceName) => {
      const invite = {
        serverUrl: "https://crew.example/",
        code,
        workspaceName,
      };
      assert.equal(inviteLink(invite), `https://crew.example/join/${code}`);
      assert.equal(readInviteCode(inviteMessage(invite)), code);
    }),
    { seed: 1 },
  );
});
