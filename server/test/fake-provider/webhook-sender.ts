interface Webhook {
  type: string;
  path: string;
  payload: object;
  createSignatureHeaders: (body: string) => Record<string, string>;
}

/** Records every event, and delivers it at once unless `isPaused`. */
export class WebhookSender {
  /** The origin of the server that receives the webhooks. */
  serverUrl = '';
  isPaused = false;
  private history: Webhook[] = [];

  /** Signs `webhook` at the current time. Returns the server's response status. */
  async deliver({ path, payload, createSignatureHeaders }: Webhook) {
    // Indented, so a receiver that verifies a re-serialized body fails.
    const body = JSON.stringify(payload, null, 2);
    const response = await fetch(this.serverUrl + path, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json', ...createSignatureHeaders(body) },
      body,
    });
    await response.arrayBuffer();
    return response.status;
  }

  async emit(webhook: Webhook) {
    const snapshot = { ...webhook, payload: structuredClone(webhook.payload) };
    this.history.push(snapshot);
    if (this.isPaused) return;
    // As at a real provider, an unreachable receiver does not fail the payment.
    await this.deliver(snapshot).catch((error) => {
      console.warn(`Webhook ${webhook.type} was not delivered to ${this.serverUrl} (${error})`);
    });
  }

  getLatest(type: string) {
    const webhook = this.history.findLast((candidate) => candidate.type === type);
    if (!webhook) throw new Error(`No event of type ${type} was emitted`);
    return webhook;
  }

  reset() {
    this.history = [];
    this.isPaused = false;
  }
}
