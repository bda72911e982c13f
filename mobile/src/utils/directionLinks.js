import { hasPin } from "./mapView.js";

const destinationOf = (site) =>
  hasPin(site) ? `${site.lat},${site.lng}` : encodeURIComponent(site.address);

const LINKS = {
  ios: (to) => [
    `maps://?daddr=${to}&dirflg=d`,
    `https://maps.apple.com/?daddr=${to}&dirflg=d`,
  ],
  android: (to) => [`google.navigation:q=${to}`, `geo:0,0?q=${to}`],
  web: (to) => [`https://www.google.com/maps/dir/?api=1&destination=${to}`],
};

/** In the order to try them. */
export const directionLinks = (platform, site) =>
  LINKS[platform](destinationOf(site));
