/** The two web exports that test/run.ts builds and playwright.config.ts serves. */
export const devWebApp = { directory: 'dist/test/dev-web', url: 'http://127.0.0.1:8081' };
export const productionWebApp = {
  directory: 'dist/test/production-web',
  url: 'http://127.0.0.1:8082',
};
