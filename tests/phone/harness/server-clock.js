// Loaded into the server's process ahead of it: the test sets the time, and the server ends with the test.
const RealDate = Date;
let offset = 0;
const now = () => RealDate.now() + offset;

globalThis.Date = new Proxy(RealDate, {
  construct: (target, args) => new target(...(args.length ? args : [now()])),
  get: (target, name) => (name === 'now' ? now : target[name]),
});

if (require('node:worker_threads').isMainThread) {
  process.on('message', (time) => {
    offset = time - RealDate.now();
    process.send('set');
  });
  process.on('disconnect', () => process.exit());
}
