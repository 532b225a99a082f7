import {test as baseTest, expect} from '@playwright/test';
import {AppDriver} from './AppDriver';
import {installPageCounters} from './pageCounters';

export {expect};

// The slider library calls preventDefault on a touchend that is not cancelable.
const isAppError = message =>
  message.type() === 'error' &&
  !message.text().startsWith('Ignored attempt to cancel a touchend');

/** Every test also fails on a console error or a request to another origin. */
export const test = baseTest.extend({
  app: async ({page, context, baseURL}, runTest) => {
    const errors = [];
    const externalUrls = [];
    page.on('pageerror', error => errors.push(error.stack));
    page.on(
      'console',
      message => isAppError(message) && errors.push(message.text()),
    );
    context.on(
      'request',
      request =>
        request.url().startsWith(baseURL) || externalUrls.push(request.url()),
    );
    await context.addInitScript(installPageCounters);

    await runTest(new AppDriver(page, await context.newCDPSession(page)));

    expect([...new Set(errors)]).toEqual([]);
    expect(externalUrls).toEqual([]);
  },
});
