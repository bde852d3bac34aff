export interface SmsMessage {
  /** A phone number in E.164 form. */
  to: string;
  text: string;
}

export interface SmsSender {
  send(message: SmsMessage): Promise<void>;
}
