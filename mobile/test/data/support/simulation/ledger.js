// What the phones said was saved, and when the server first took each item.

export function createLedger() {
  const saved = [];
  const commits = new Map();
  const photoBytes = new Map();
  let restores = 0;

  // Only a restore that the phone can't date the item from gives it a new turn.
  function noteCommit(item, { acceptedAt, repeated }) {
    const known = commits.get(item.id);
    const isNewTurn =
      known?.restores < restores && !repeated && !item.acceptedAt;
    if (!known || isNewTurn) commits.set(item.id, { acceptedAt, restores });
  }

  return {
    saved,
    photoBytes,
    noteCommit,
    acknowledged: () => commits.size,
    committedAt: (item) => commits.get(item.id)?.acceptedAt ?? "",
    noteRestore: () => restores++,

    /** Runs an operation, and enters its changes once it has said Saved. */
    async run(phone, operation, input) {
      const { result, items } = await phone.state.db.write(async (tx) => {
        const before = await tx.sql("SELECT id FROM outbox");
        const result = await operation(tx, input);
        const items = await tx.list(
          "outbox",
          "WHERE id NOT IN (SELECT value FROM json_each(?)) ORDER BY seq",
          [before.map(({ id }) => id)],
        );
        return { result, items };
      });
      for (const item of items) {
        saved.push({ ...item, phone, userId: phone.person.user.id });
        if (item.entity === "photo" && item.op === "upsert") {
          photoBytes.set(item.entityId, input.base64);
        }
      }
      return result;
    },
  };
}
