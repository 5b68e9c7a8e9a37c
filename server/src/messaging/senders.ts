export interface Mailer {
  send(mail: { to: string; subject: string; text: string }): Promise<void>;
}

export interface SmsSender {
  send(sms: { to: string; text: string }): Promise<void>;
}
