// Loaded before the server, so that a test can move its clock on by sending it SIGUSR2.
let aheadMs = 0;
process.on('SIGUSR2', () => (aheadMs += Number(process.env.CLOCK_JUMP_MS)));

const realNow = Date.now;
Date.now = () => realNow() + aheadMs;
globalThis.Date = new Proxy(Date, {
  construct: (real, values, target) =>
    Reflect.construct(real, values.length > 0 ? values : [Date.now()], target),
});
