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
  /** Awaits `beforeHandOver` at the last moment at which the mail has certainly not left. */
  send(mail: OutgoingMail, beforeHandOver: () => Promise<void>): Promise<'sent' | 'kept'>;
  /** Tries the connection, and says in a few words what it found. */
  check(): Promise<string>;
}

export interface MailRefusal {
  /** Trying again would not help. */
  isFinal: boolean;
  /** It is about the sender, so any other mail would fare the same. */
  isOfEveryMail: boolean;
}

export class MailError extends Error {
  constructor(
    message: string,
    /** Null unless the mail server said no. */
    readonly refusal: MailRefusal | null,
    options?: ErrorOptions,
  ) {
    super(message, options);
  }
}

export const NO_MAIL_SERVER = 'No mail server is set up. The operator must set SMTP_URL and MAIL_FROM.';
