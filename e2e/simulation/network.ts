const FAULTS = {
  none: 22,
  droppedRequest: 2,
  droppedReply: 3,
  delayedRequest: 2,
  delayedReply: 3,
  repeatedRequest: 2,
  repeatedReply: 1,
  serverFault: 1,
  gatewayPage: 1,
  loginPage: 1,
};

const noSignal = () => Promise.reject(new TypeError('Network request failed'));

/**
 * One device's way to the server. While `world.stormy`, each request may meet a fault.
 * `meanwhile` runs while a reply is delayed, and `heard` is given every reply of the server.
 */
export function faultyNetwork(world, { meanwhile, heard }) {
  const { dice } = world;
  let lastPushReply;

  async function deliver(url, { signal: _, ...init }) {
    const response = await fetch(url, init);
    const { status } = response;
    const body = world.tamper(url, Buffer.from(await response.arrayBuffer()));
    await heard(url, body);
    const reply = () => new Response(body, { status });
    if (url.endsWith('/sync/push') && response.ok) {
      lastPushReply = reply;
    }
    return reply();
  }

  const ways = {
    none: deliver,
    droppedRequest: noSignal,
    droppedReply: (url, init) => deliver(url, init).then(noSignal),
    delayedRequest(url, init) {
      world.late.push(() => deliver(url, init));
      return noSignal();
    },
    async delayedReply(url, init) {
      const reply = await deliver(url, init);
      await meanwhile();
      return reply;
    },
    repeatedRequest: async (url, init) =>
      (await Promise.all([deliver(url, init), deliver(url, init)]))[1],
    repeatedReply: async (url, init) =>
      url.endsWith('/sync/push') && lastPushReply
        ? lastPushReply()
        : deliver(url, init),
    serverFault: async () =>
      Response.json({ code: 'server_fault', message: 'Down' }, { status: 500 }),
    gatewayPage: async () => new Response('Bad Gateway', { status: 502 }),
    loginPage: async () => new Response('<html>Wi-Fi login</html>'),
  };

  return (url, init) => {
    const calm = !world.stormy || url.includes('/auth/');
    const fault = calm ? 'none' : dice.weighted(FAULTS);
    world.count(fault);
    return ways[fault](url, init);
  };
}
