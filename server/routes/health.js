export async function healthRoutes(app) {
  // Phones ask this to learn whether they are online, so it stays tiny.
  app.get(
    "/health",
    { config: { public: true, rateLimit: false }, logLevel: "warn" },
    async () => ({ ok: true }),
  );
}
