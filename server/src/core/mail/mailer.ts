export interface OutgoingMail {
  /** The same on every attempt. */
  id: string;
  addressee: string;
  address: string;
  subject: string;
  /** Plain text, so that nothing in it can be read as markup. */
  body: string;
}

/** Each call throws a `MailError` unless it worked. */
export interface Mailer {
  send(mail: OutgoingMail): Promise<'sent' | 'kept'>;
  /** Tries the connection, and says in a few words what it found. */
  check(): Promise<string>;
}

export class MailError extends Error {
  constructor(
    message: string,
    /** Trying again would not help. */
    readonly isFinal: boolean,
  ) {
    super(message);
  }
}

export const NO_MAIL_SERVER = 'No mail server is set up. The operator must set SMTP_URL and MAIL_FROM.';
