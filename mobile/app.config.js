export default {
  name: "Field Service",
  slug: "field-service",
  scheme: "fieldservice",
  version: "0.1.0",
  orientation: "portrait",
  userInterfaceStyle: "light",
  web: { output: "single" },
};
