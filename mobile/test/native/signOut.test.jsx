import { act, fireEvent, render, screen } from "@testing-library/react-native";
import AppFrame from "@/components/AppFrame";
import SignOutRow from "@/components/settings/SignOutRow";

const press = (name) =>
  act(async () => fireEvent.press(screen.getByRole("button", { name })));

async function askToSignOut(state) {
  const actions = {
    onAsk: jest.fn(),
    onSignIn: jest.fn(),
    onSignOut: jest.fn(),
  };
  render(
    <AppFrame sunMode>
      <SignOutRow pending={0} drafts={0} {...state} {...actions} />
    </AppFrame>,
  );
  await press("Sign out");
  return actions;
}

test("with a lapsed session, signing out warns and leads with signing in", async () => {
  const { onSignIn, onSignOut } = await askToSignOut({ lapsed: true });
  expect(screen.queryByText(/Nothing is waiting/)).toBeNull();
  expect(screen.getByText(/server may lack/)).toBeOnTheScreen();

  await press("Sign in again");
  expect(onSignIn).toHaveBeenCalled();
  expect(onSignOut).not.toHaveBeenCalled();
  expect(screen.queryByText(/server may lack/)).toBeNull();
});

test("someone who can't sign in is told all that is at stake, and can sign out", async () => {
  const { onSignOut } = await askToSignOut({
    lapsed: true,
    pending: 2,
    drafts: 1,
  });
  expect(screen.getByText("2 items have not been sent")).toBeOnTheScreen();
  expect(
    screen.getByText(/server may lack.*1 checklist draft/),
  ).toBeOnTheScreen();

  await press("Erase and sign out");
  expect(onSignOut).toHaveBeenCalled();
});

test("asking checks with the server, as the session may have just lapsed", async () => {
  const { onAsk } = await askToSignOut({ lapsed: false });
  expect(onAsk).toHaveBeenCalled();
});
