type Token = string | (() => Promise<string>);

/** Calls the server as one person. An endpoint reads like `POST /requests`. */
export function httpClient(url: string, token?: Token) {
  async function call(endpoint: string, body?: unknown, headers: Record<string, string> = {}) {
    const [method, path] = endpoint.split(' ');
    const bearer = typeof token === 'function' ? await token() : token;
    const response = await fetch(url + path, {
      method,
      body: body === undefined ? undefined : JSON.stringify(body),
      headers: {
        'content-type': 'application/json',
        ...(bearer && { authorization: `Bearer ${bearer}` }),
        ...headers,
      },
    });
    const text = Buffer.from(await response.arrayBuffer()).toString();
    const isJson = text !== '' && response.headers.get('content-type')?.includes('json');
    return {
      status: response.status,
      headers: response.headers,
      body: isJson ? JSON.parse(text) : text,
    };
  }

  /** The body of a call that must succeed. */
  async function ok(...args: Parameters<typeof call>) {
    const { status, body } = await call(...args);
    if (status >= 300) throw new Error(`${args[0]} gave ${status}: ${JSON.stringify(body)}`);
    return body;
  }

  return { call, ok };
}
