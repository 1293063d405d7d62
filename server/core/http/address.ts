import type { FastifyRequest } from 'fastify';

/** The sender's address for counting against a limit. Some proxies add the port, which is new for each connection. */
export function addressOf({ ip }: Pick<FastifyRequest, 'ip'>): string {
  return ip.replace(/^\[(.+)\](?::\d+)?$|^([\d.]+):\d+$/, '$1$2');
}
