export interface SmsSender {
  /** `to` is in E.164. Rejects if the message was not accepted. */
  send(message: { to: string; text: string }): Promise<void>;
}
