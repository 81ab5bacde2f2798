/** The body that the proxy returns in place of the server's. Every field has a default. */
export interface Rejection {
  status?: 409 | 422;
  code?: string;
  reason?: string;
}

export interface ItemRejection extends Rejection {
  /** If omitted, an item of any kind matches. */
  itemKind?: string;
}

export type Fault =
  /** Forwards the request after `durationMs`, even if the client has disconnected by then. */
  | { kind: 'delay'; durationMs: number }
  /** Closes the connection without contacting the server. */
  | { kind: 'drop_request' }
  /** Closes the connection after the server has handled the request. */
  | { kind: 'drop_response' }
  /** Keeps the connection open without contacting the server. */
  | { kind: 'no_response' }
  | { kind: 'html_response'; status: number }
  | { kind: 'json_response'; status: number; json: unknown }
  /** Sends the server `byteCount` bytes of the request body, then closes both connections. */
  | { kind: 'truncate_request'; byteCount: number }
  /** Sends the client `byteCount` bytes of the response body, then closes the connection. */
  | { kind: 'truncate_response'; byteCount: number }
  /** Rejects the first matching item of an outbox request and forwards the other items. */
  | ({ kind: 'reject_item' } & ItemRejection)
  | ({ kind: 'reject_upload' } & Rejection);

export interface FaultRule {
  fault: Fault;
  method?: string;
  pathPrefix?: string;
  /** Removes the rule after it was applied to this many requests. */
  maxCount?: number;
  /** Applies the fault only to the Nth, 2Nth, ... matching request. */
  everyNth?: number;
}
