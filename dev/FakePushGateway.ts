import type { PushGateway, PushMessage } from '../functions/src/dependencies';

export class FakePushGateway implements PushGateway {
  readonly registeredTokens: string[] = [];
  readonly sentMessages: ({ userId: string } & PushMessage)[] = [];

  async register(token: string): Promise<void> {
    this.registeredTokens.push(token);
  }

  async send(userId: string, notification: PushMessage): Promise<void> {
    this.sentMessages.push({ userId, ...notification });
  }
}
