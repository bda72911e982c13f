/** The screens of one job, by route name. */
export default {};
