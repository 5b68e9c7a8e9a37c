// Loaded into the server and each of its workers, to report every connection that they open.
const dgram = require('node:dgram');
const { writeSync } = require('node:fs');
const net = require('node:net');

for (const [owner, method] of [
  [net.Socket.prototype, 'connect'],
  [dgram.Socket.prototype, 'send'],
]) {
  const original = owner[method];
  owner[method] = function (...args) {
    writeSync(2, `OUTGOING CONNECTION ${new Error().stack}\n`);
    return original.apply(this, args);
  };
}
