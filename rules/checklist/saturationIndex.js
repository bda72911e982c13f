// The temperature term rises by a tenth at each of these °F.
const TENTHS_AT_F = [32, 37, 46, 53, 60, 66, 76, 84, 94, 105, 128];

export const MUCH_SOLIDS = 1000;

function temperatureTerm(temperatureF) {
  const above = TENTHS_AT_F.findIndex((point) => point > temperatureF);
  if (above === 0) return 0;
  if (above === -1) return 1;
  const [low, high] = TENTHS_AT_F.slice(above - 1, above + 1);
  return (above - 1 + (temperatureF - low) / (high - low)) / 10;
}

/** Total alkalinity, less the share of it that is stabiliser. */
export const carbonateAlkalinity = ({ ph, alkalinity, cyanuricAcid }) =>
  alkalinity - ((cyanuricAcid ?? 0) * 0.3877) / (1 + 10 ** (6.83 - ph));

/** The terms that add up to the index, or null when there is no answer. */
export function saturationTerms(water) {
  const { ph, temperatureF, calcium, alkalinity } = water;
  const optional = [water.cyanuricAcid ?? 0, water.dissolvedSolids ?? 0];
  const inputs = [ph, temperatureF, calcium, alkalinity, ...optional];
  if (!inputs.every(Number.isFinite)) return null;

  const carbonate = carbonateAlkalinity(water);
  if (calcium <= 0 || carbonate <= 0) return null;
  return {
    pH: ph,
    temperature: temperatureTerm(temperatureF),
    calcium: Math.log10(calcium) - 0.4,
    alkalinity: Math.log10(carbonate),
    solids: water.isSalt || water.dissolvedSolids > MUCH_SOLIDS ? -12.2 : -12.1,
  };
}

/** Langelier's index as the pool trade computes it, or null with no answer. */
export function saturationIndex(water) {
  const terms = saturationTerms(water);
  return terms && Object.values(terms).reduce((sum, term) => sum + term);
}
