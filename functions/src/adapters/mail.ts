export interface Mail {
  /** The same for each try at one message, so that a repeat can be recognised. */
  key: string;
  to: { name: string; address: string };
  subject: string;
  text: string;
  html: string;
  attachments: { filename: string; contentType: string; content: string }[];
}

export interface MailSender {
  /** Rejects if the message was not accepted. */
  send(mail: Mail): Promise<void>;
}
