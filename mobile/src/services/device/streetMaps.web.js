// A browser draws the route without streets, so it has no tiles to keep.
export const startStreetMaps = async () => null;
export const keepAreasOffline = async () => {};
export const eraseStreetMaps = async () => {};
