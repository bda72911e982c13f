// Draws the app icon, the splash picture and the favicon from the app's mark.
// Usage: node mobile/scripts/drawIcons.js PATH_TO_CHROMIUM
import { fileURLToPath } from "node:url";
import { chromium } from "playwright-core";
import { mark } from "../src/assets/mark.js";
import { palettes } from "../src/styles/palettes.js";

const { bar, barRaised, onBar, amberGround } = palettes.sun;

// The tick is a hole, so that Android can use the same picture as a one-colour themed icon.
const pin = `
  <mask id="tick">
    <rect width="100" height="100" fill="white"/>
    <path d="${mark.tick}" fill="none" stroke="black" stroke-width="${mark.tickWidth}"
      stroke-linecap="round" stroke-linejoin="round"/>
  </mask>
  <path d="${mark.pin}" fill="${amberGround}" mask="url(#tick)"/>`;

const centredPin = (scale) =>
  `<g transform="translate(50 50) scale(${scale}) translate(-50 -50)">${pin}</g>`;

const pinOnRoute = `
  <rect width="100" height="100" fill="${bar}"/>
  <path d="M0 38H100M0 82H100M15 0V100M50 0V100M85 0V100" stroke="${barRaised}" stroke-width="0.8"/>
  <path d="M14 82H42" stroke="${onBar}" stroke-width="4" stroke-linecap="round" stroke-dasharray="0 8.5"/>
  <circle cx="50" cy="82" r="4.5" fill="${onBar}"/>
  <g transform="translate(15 9) scale(0.7)"><path d="${mark.pin}" fill="${bar}"/>${pin}</g>`;

const pictures = [
  { file: "icon.png", size: 1024, drawing: pinOnRoute },
  // Android's launchers may crop all but the middle 61%.
  { file: "adaptiveIcon.png", size: 1024, drawing: centredPin(0.5) },
  { file: "splash.png", size: 512, drawing: centredPin(1) },
  {
    file: "favicon.png",
    size: 96,
    drawing: `<rect width="100" height="100" rx="22" fill="${bar}"/>${centredPin(0.8)}`,
  },
];

const browser = await chromium.launch({ executablePath: process.argv[2] });
const page = await browser.newPage();
for (const { file, size, drawing } of pictures) {
  await page.setViewportSize({ width: size, height: size });
  await page.setContent(
    `<svg viewBox="0 0 100 100" style="position:fixed;inset:0">${drawing}</svg>`,
  );
  await page.screenshot({
    path: fileURLToPath(
      new URL(`../src/assets/images/${file}`, import.meta.url),
    ),
    omitBackground: true,
  });
}
await browser.close();
