// Changes the time zone of the running test, and restores it afterwards.

import { runInThisContext } from 'node:vm';

// Jest gives each test file a copy of `process.env`, which the date functions do not read.
const { env: realEnvironment } = runInThisContext('process');
const initialTimeZone = realEnvironment.TZ;

export function setTimeZone(timeZone: string) {
  realEnvironment.TZ = timeZone;
}

afterEach(() => {
  if (initialTimeZone === undefined) delete realEnvironment.TZ;
  else realEnvironment.TZ = initialTimeZone;
});
