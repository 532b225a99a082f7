import which from 'which';

export const BROWSER_OPTIONS = {
  viewport: {width: 390, height: 844},
  hasTouch: true,
  actionTimeout: 30_000,
  launchOptions: {
    executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium'),
    args: ['--disable-background-networking', '--enable-unsafe-swiftshader'],
  },
};
