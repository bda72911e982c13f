// What the office reads about the jobs of someone who is not in the company.
import { render, screen } from "@testing-library/react-native";
import AppFrame from "@/components/AppFrame";
import BoardList from "@/components/dayBoard/BoardList";
import { standingOf } from "@/components/review/visitStatus";
import UnsentCard from "@/components/syncStatus/UnsentCard";

const MONDAY = "2027-03-08";
const TUESDAY = "2027-03-09";

const show = (content) => render(<AppFrame sunMode>{content}</AppFrame>);

function showMonday(datesWithNoWorker) {
  const needWorker = datesWithNoWorker.map((date, at) => ({
    job: { id: `job${at}`, date, assigneeId: "nico", status: "scheduled" },
  }));
  const board = { date: MONDAY, members: [], earlier: [], routes: [] };
  show(<BoardList board={{ ...board, needWorker }} />);
}

test("a day whose stops all need a worker is not called empty", () => {
  showMonday([MONDAY, MONDAY, TUESDAY]);
  expect(screen.queryByText("No jobs on this day")).toBeNull();
  expect(screen.getByText("2 stops on this day")).toBeOnTheScreen();
});

test("another day's stop leaves this day empty", () => {
  showMonday([TUESDAY]);
  expect(screen.getByText("No jobs on this day")).toBeOnTheScreen();
});

test("a finished visit to a job that is still open is not called unfinished", () => {
  const job = { run: 1, status: "scheduled" };
  const standing = (status) =>
    standingOf({ run: 1, status, isRecord: false }, job);
  expect(standing("started")).toBe("Not finished yet");
  expect(standing("completed")).toMatch(/^Kept.*job is still open/);
});

test.each([
  [false, /^Tell the office/],
  [true, /^Move the stop to another worker/],
])("a refusal's advice suits its reader (office: %s)", (isOffice, advice) => {
  const item = {
    id: "move",
    entity: "job",
    payload: { assigneeId: "nico" },
    state: "rejected",
    lastError: "assigneeId: this person is not in the company.",
  };
  show(<UnsentCard group={{ items: [item] }} isOffice={isOffice} />);
  expect(screen.getByText(advice)).toBeOnTheScreen();
});
