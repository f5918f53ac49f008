export interface Reply {
  status: number;
  headers: Record<string, string>;
  body: Uint8Array;
}

export function createBinaryReply(
  contentType: string,
  body: Uint8Array,
): Reply {
  return {status: 200, headers: {'Content-Type': contentType}, body};
}

export function createJsonReply(
  value: unknown,
  headers: Reply['headers'] = {},
): Reply {
  return {
    status: 200,
    headers: {'Content-Type': 'application/json; charset=utf-8', ...headers},
    body: Buffer.from(JSON.stringify(value)),
  };
}

export function createTextReply(
  status: number,
  text: string,
  headers: Reply['headers'] = {},
): Reply {
  return {
    status,
    headers: {'Content-Type': 'text/plain; charset=utf-8', ...headers},
    body: Buffer.from(text),
  };
}
