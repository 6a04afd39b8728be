import type { SecretName, SecureStore } from '@evenkeel/mobile/platform/secureStore';

export class FakeSecureStore implements SecureStore {
  readonly secrets = new Map<SecretName, string>();

  async getSecret(name: SecretName): Promise<string | null> {
    return this.secrets.get(name) ?? null;
  }

  async setSecret(name: SecretName, value: string): Promise<void> {
    this.secrets.set(name, value);
  }

  async deleteSecret(name: SecretName): Promise<void> {
    this.secrets.delete(name);
  }
}
