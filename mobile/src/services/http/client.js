import { lapsed, unreachable } from "./errors.js";

/** `{get, delete}(path, options)` and `{post, put, patch}(path, body, options)`. */
export function withVerbs(send) {
  const bare = (method) => (path, options) =>
    send({ ...options, method, path });
  const withBody = (method) => (path, body, options) =>
    send({ ...options, method, path, body });
  return {
    get: bare("GET"),
    delete: bare("DELETE"),
    post: withBody("POST"),
    put: withBody("PUT"),
    patch: withBody("PATCH"),
  };
}

/**
 * Calls the server as one user, so a call still on its way can never go out in
 * the next user's name. `onTokens` gets each new pair, or null once a refresh
 * has been refused.
 */
export function createUserClient({ send, tokens: firstTokens, onTokens }) {
  const closing = new AbortController();
  const { signal } = closing;
  let tokens = firstTokens;
  let refreshing = null;

  async function replace(stale, fresh) {
    if (tokens !== stale || signal.aborted) return;
    tokens = fresh;
    await onTokens(fresh);
  }

  async function refresh(stale) {
    try {
      const { token, refreshToken } = await send({
        method: "POST",
        path: "/auth/refresh",
        body: { refreshToken: stale.refreshToken },
        signal,
      });
      if (!token || !refreshToken) throw unreachable();
      await replace(stale, { token, refreshToken });
    } catch (error) {
      if (error.code !== "refresh_refused") throw error;
      await replace(stale, null);
    } finally {
      refreshing = null;
    }
  }

  function sendWithToken(request) {
    if (!tokens) throw lapsed();
    return send({ signal, ...request, token: tokens.token });
  }

  async function sendAsUser(request) {
    const used = tokens;
    try {
      return await sendWithToken(request);
    } catch (error) {
      if (error.code !== "session_expired") throw error;
      if (tokens === used) await (refreshing ??= refresh(used));
      return sendWithToken(request);
    }
  }

  return {
    ...withVerbs(sendAsUser),
    setTokens(fresh) {
      tokens = fresh;
    },
    close: () => closing.abort(),
  };
}
