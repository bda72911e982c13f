/** An owner's moves in the checklist editor. */
export function editorOn(phone) {
  const find = (role, name, within = phone.page) =>
    within.getByRole(role, { name, exact: typeof name === "string" });
  const startingWith = (words) => new RegExp(`^${words}`);
  const topSheet = () => phone.page.getByRole("dialog").last();

  const editor = {
    tapRow: (words) => find("button", startingWith(words)).tap(),
    type: (label, text) => phone.field(label).fill(text),
    choose: (option) => find("radio", option).tap(),
    closeSheet: () => find("button", "Done", topSheet()).tap(),

    async openList() {
      await phone.openTab("Office");
      await editor.tapRow("Checklists");
    },

    async select(label, option) {
      await editor.tapRow(`${label}: `);
      await find("radio", option, find("dialog", label)).tap();
    },

    /** Leaves the new step's screen open. */
    async addStep(type, label) {
      await phone.tap("Add");
      await find("button", startingWith(type), topSheet()).tap();
      await editor.type("Label", label);
    },

    seeOrder: (names) =>
      phone.page
        .getByRole("list")
        .filter({ hasText: new RegExp(`^${names.join("")}$`) })
        .waitFor(),

    /** `whileHeld` runs before the row is let go. */
    async drag(name, rows, whileHeld) {
      const grip = phone.page.getByTestId(`Drag ${name}`);
      await grip.hover();
      const { x, y, width, height } = await grip.boundingBox();
      const { mouse } = phone.page;
      await mouse.down();
      await mouse.move(x + width / 2, y + height / 2 + rows * 80, {
        steps: 16,
      });
      await whileHeld?.();
      await mouse.up();
    },
  };
  return editor;
}
