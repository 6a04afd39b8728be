import type { Email, Mailer } from '@evenkeel/server/adapters/mailer';

export class FakeMailer implements Mailer {
  readonly emails: Email[] = [];
  isFailing = false;

  async sendEmail(email: Email): Promise<void> {
    if (this.isFailing) throw new Error(`FakeMailer is set to fail: to=${email.to}`);
    this.emails.push(email);
  }

  findLatestCode(address: string): string | undefined {
    return this.emails.findLast((email) => email.to === address)?.text.match(/\d{6}/)?.[0];
  }
}
