// Importing package.json would bundle the whole file; a test keeps the two equal.
export const APP_VERSION = '1.0.0';
