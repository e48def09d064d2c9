import { createBackend } from './createBackend';

// Hand in a mailer, a card check and a plan check here once each has a vendor (docs/deploying.md).
module.exports = createBackend({});
