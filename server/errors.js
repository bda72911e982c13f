// Every refusal that the API makes, as code: [status, message]. Clients rely
// on the codes, so a code is never renamed.
const CATALOGUE = {
  invalid_request: [400, "The request is not valid."],
  forbidden: [403, "Your role does not allow this."],
  not_found: [404, "There is nothing here."],
  too_large: [413, "The request is too large."],
  unsupported_type: [415, "The request's type or encoding is not supported."],
  too_many_requests: [429, "Too many requests. Wait a minute and try again."],
  server_error: [500, "Something went wrong on the server."],
  host_refused: [403, "The demo answers only on localhost."],

  session_expired: [401, "The session has expired."],
  refresh_refused: [401, "Sign in again."],
  identity_refused: [401, "The sign-in could not be verified. Try again."],
  provider_unknown: [404, "This server does not offer that way to sign in."],
  provider_unavailable: [503, "The sign-in provider could not be reached."],
  return_address_refused: [400, "That return address is not on the list."],
  sign_in_expired: [400, "This sign-in has expired. Start again."],

  no_workspace: [403, "Join or create a company first."],
  already_in_workspace: [409, "Leave your current company first."],
  workspace_id_taken: [409, "That workspace id is already in use."],
  code_not_valid: [400, "Code not valid — ask your dispatcher"],
  too_many_tries: [429, "Too many wrong codes. Try again in 15 minutes."],
  member_unknown: [404, "That person is not a member of this company."],
  owner_must_stay: [409, "The owner must hand over or close the company."],

  server_restored: [409, "The server was restored from a backup."],

  photo_unknown: [404, "The server does not have this photo."],
  photo_deleted: [410, "This photo has been deleted."],
  photo_unreadable: [400, "The bytes are not the JPEG or PNG that they claim."],

  address_not_found: [404, "No single house matches this address."],
  no_address_table: [404, "This server has no address table yet."],
};

export class Refusal extends Error {
  constructor(code, message) {
    const [statusCode, usualMessage] = CATALOGUE[code];
    super(message ?? usualMessage);
    this.code = code;
    this.statusCode = statusCode;
  }
}

export const refusal = (code, message) => new Refusal(code, message);

/** Something that the operator must put right. It is printed without a trace. */
export class StartupError extends Error {}
