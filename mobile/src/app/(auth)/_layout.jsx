/** Signing in and joining a company, by route name. */
export default {};
