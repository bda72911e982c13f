// An account is `{user, workspace, membership, removedFrom}`.

/** The account and its tokens, in the secure store. */
export function createAccountStore(secrets) {
  const read = async (name) => JSON.parse((await secrets.get(name)) ?? "null");
  const write = (name, value) => secrets.set(name, JSON.stringify(value));
  return {
    read: () => read("account"),
    write: (account) => write("account", account),
    // They name their user, so a crash between the two writes can't mix people up.
    writeTokens: (userId, tokens) => write("tokens", { userId, tokens }),
    async readTokens(userId) {
      const stored = await read("tokens");
      return stored && stored.userId === userId ? stored.tokens : null;
    },
    async clear() {
      await secrets.remove("tokens");
      await secrets.remove("account");
    },
  };
}

/** The account after the server has said where its user works now, if anywhere. */
export function moveTo(account, { user, workspace, membership, left }) {
  const lost = left ? null : (account.workspace?.name ?? account.removedFrom);
  return {
    user: user ?? account.user,
    workspace: workspace ?? null,
    membership: membership ?? null,
    removedFrom: workspace ? null : lost,
  };
}

/** The same account if a pull has no news of it; null if its user has moved on. */
export function accountAfterPage(account, page) {
  const { user, workspace, membership } = account;
  const own = page.memberships?.find(({ userId }) => userId === user.id);
  const named = page.workspace?.id ?? own?.workspaceId ?? workspace?.id;
  if (!workspace || named !== workspace.id || own?.active === false) {
    return null;
  }
  const next = {
    ...account,
    user: { ...user, displayName: own?.displayName ?? user.displayName },
    workspace: { ...workspace, ...page.workspace },
    membership: { ...membership, role: own?.role ?? membership.role },
  };
  return JSON.stringify(next) === JSON.stringify(account) ? account : next;
}
