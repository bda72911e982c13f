/** Runs in the page: waits until nothing is pressed, busy or on the move. */
export async function comeToRest() {
  const outline = () =>
    [...document.querySelectorAll("[role], [dir]")]
      .map((element) => JSON.stringify(element.getBoundingClientRect()))
      .join();
  const isBusy = () =>
    document.querySelector("body :active, [aria-busy=true]") ||
    document.getAnimations().some(({ effect }) => {
      const { endTime, progress } = effect.getComputedTiming();
      return Number.isFinite(endTime) && progress !== null;
    });
  let before;
  for (let still = 0; still < 2;) {
    await new Promise(requestAnimationFrame);
    const now = outline();
    still = now === before && !isBusy() ? still + 1 : 0;
    before = now;
  }
}
