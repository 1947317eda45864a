import { test as base, expect } from '@playwright/test';
import { AppDriver } from './appDriver';

const LOOPBACK_HOSTNAMES = ['127.0.0.1', 'localhost', '[::1]'];

/** Every test fails on a console warning or a request that leaves loopback. */
export const test = base.extend<{ app: AppDriver }>({
  page: async ({ page }, runTest) => {
    const problems = [];
    page.on('pageerror', error => problems.push(`Page error: ${error.stack}`));
    page.on('console', message => {
      if (['warning', 'error'].includes(message.type())) {
        problems.push(`Console ${message.type()}: ${message.text()}`);
      }
    });
    page.on('request', request => {
      const { protocol, hostname } = new URL(request.url());
      if (
        protocol.startsWith('http') &&
        !LOOPBACK_HOSTNAMES.includes(hostname)
      ) {
        problems.push(`Request left loopback: ${request.url()}`);
      }
    });
    await runTest(page);
    expect(problems).toEqual([]);
  },
  app: async ({ page }, runTest) => {
    await runTest(new AppDriver(page));
  },
});

export { expect };
