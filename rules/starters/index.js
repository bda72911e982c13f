import { siteClean } from "./cleaning.js";
import { hvacTuneUp } from "./hvac.js";
import { applicationRecord } from "./landscaping/application.js";
import { seasonalCleanUp } from "./landscaping/cleanUp.js";
import { irrigationCheck } from "./landscaping/irrigation.js";
import { mowingVisit } from "./landscaping/mowing.js";
import { pestService } from "./pest.js";
import { commercialLog } from "./pool/commercial.js";
import { filterClean } from "./pool/filterClean.js";
import { closing, opening } from "./pool/seasons.js";
import { spaService } from "./pool/spa.js";
import { weeklyVisit } from "./pool/weekly.js";
import { snowVisit } from "./snow.js";

export const TRADE_LABELS = {
  pool: "Pool service",
  landscaping: "Landscaping",
  pest: "Pest control",
  hvac: "HVAC",
  cleaning: "Cleaning",
  snow: "Snow and ice",
};

export const TRADES = Object.keys(TRADE_LABELS);

/** [{id, slug, trade, content}] */
export const starters = [
  weeklyVisit,
  spaService,
  commercialLog,
  filterClean,
  opening,
  closing,
  mowingVisit,
  applicationRecord,
  irrigationCheck,
  seasonalCleanUp,
  pestService,
  hvacTuneUp,
  siteClean,
  snowVisit,
];
