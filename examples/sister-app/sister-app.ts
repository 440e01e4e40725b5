// A sister app that trusts the family sign-in. It holds no secret: only Home Tiffin's address.
import { createRemoteJWKSet, jwtVerify } from 'jose';
import { createServer, type Server } from 'node:http';

interface Options {
  /** Where Home Tiffin runs. */
  tiffinUrl: string;
  /** This app's id, as listed in Home Tiffin's TIFFIN_SISTER_APPS. */
  appId: string;
}

export function createSisterApp({ tiffinUrl, appId }: Options): Server {
  const publicKeys = createRemoteJWKSet(new URL('/.well-known/jwks.json', tiffinUrl));

  async function whoIs(authorization = ''): Promise<object> {
    const { payload } = await jwtVerify(authorization.replace(/^Bearer /, ''), publicKeys, {
      algorithms: ['ES256'],
      issuer: 'home-tiffin',
      audience: appId,
    });
    if (payload.type !== 'session') throw new Error('Not a sign-in token.');
    return { userId: payload.sub, phone: payload.phone };
  }

  return createServer((request, response) => {
    whoIs(request.headers.authorization).then(
      (user) =>
        response.writeHead(200, { 'content-type': 'application/json' }).end(JSON.stringify(user)),
      () => response.writeHead(401).end(),
    );
  });
}
