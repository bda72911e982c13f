// Each entry is a word's short form, then the other ways to write it.
const shortForms = (entries) =>
  new Map(
    entries.split(",").flatMap((entry) => {
      const words = entry.trim().split(/\s+/);
      return words.map((word) => [word.replaceAll("_", " "), words[0]]);
    }),
  );

export const DIRECTIONS = shortForms(`n north no, s south so, e east, w west,
  ne northeast, nw northwest, se southeast, sw southwest`);

export const STREET_TYPES = shortForms(`aly alley, ave avenue av avn, bnd bend,
  blvd boulevard boul, br branch, brg bridge, brk brook, byp bypass,
  cir circle circ crcl, cl close, cmn common, cmns commons, cres crescent,
  crk creek, cswy causeway, ct court crt, ctr center centre, cv cove,
  cyn canyon, dr drive drv, est estate, ests estates, expy expressway,
  ext extension, fwy freeway, gdns gardens, gln glen, grn green, grv grove,
  hbr harbor harbour, hl hill, hls hills, holw hollow, hts heights,
  hwy highway hiway, jct junction, lk lake, ln lane, lndg landing, loop lp,
  mdw meadow, mdws meadows, mnr manor, park pk, pass, path, pike,
  pkwy parkway pky, pl place, plz plaza, pt point, rd road, rdg ridge, row,
  rte route rt, run, spg spring, spgs springs, sq square, st street str,
  sta station, ter terrace terr, tpke turnpike, trce trace, trl trail,
  vis vista, vlg village, vly valley, vw view, walk, way wy, xing crossing`);

export const NAME_WORDS = shortForms(`st saint, ste sainte, ft fort, mt mount,
  mtn mountain, bch beach, jr junior, dr doctor, cnty county, 1 first,
  2 second, 3 third, 4 fourth, 5 fifth, 6 sixth, 7 seventh, 8 eighth, 9 ninth,
  10 tenth, 11 eleventh, 12 twelfth`);

export const STATES = shortForms(`al alabama, ak alaska, az arizona,
  ar arkansas, ca california, co colorado, ct connecticut, de delaware,
  dc district_of_columbia, fl florida, ga georgia, hi hawaii, id idaho,
  il illinois, in indiana, ia iowa, ks kansas, ky kentucky, la louisiana,
  me maine, md maryland, ma massachusetts, mi michigan, mn minnesota,
  ms mississippi, mo missouri, mt montana, ne nebraska, nv nevada,
  nh new_hampshire, nj new_jersey, nm new_mexico, ny new_york,
  nc north_carolina, nd north_dakota, oh ohio, ok oklahoma, or oregon,
  pa pennsylvania, pr puerto_rico, ri rhode_island, sc south_carolina,
  sd south_dakota, tn tennessee, tx texas, ut utah, vt vermont, va virginia,
  wa washington, wv west_virginia, wi wisconsin, wy wyoming`);
