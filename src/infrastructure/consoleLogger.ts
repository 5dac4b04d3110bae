import type { Logger } from '../domain/services/device';

export const consoleLogger: Logger = {
  logError: error => console.warn(error),
};
