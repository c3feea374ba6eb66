import { once } from 'node:events';
import { createServer, request } from 'node:http';
import { buffer } from 'node:stream/consumers';

async function forward(origin, { url, method, headers }, body) {
  const asked = request(origin + url, { method, headers, agent: false });
  const [reply] = await once(asked.on('error', () => {}).end(body), 'response');
  return { reply, answer: await buffer(reply) };
}

/** On loopback. It tries the servers in the order that `orderFor` gives for each path, until one answers. */
export async function loadBalancer(orderFor) {
  const server = createServer(async (incoming, outgoing) => {
    const body = await buffer(incoming);
    for (const origin of orderFor(incoming.url)) {
      const got = await forward(origin, incoming, body).catch(() => null);
      if (got) {
        outgoing.writeHead(got.reply.statusCode, got.reply.headers);
        return outgoing.end(got.answer);
      }
    }
    return outgoing.writeHead(502).end();
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${server.address().port}`,
    stop: () => server.close().closeAllConnections(),
  };
}
