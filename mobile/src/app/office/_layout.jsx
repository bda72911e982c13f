/** The screens for owners and dispatchers, by route name. */
export default {};
