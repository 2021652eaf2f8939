import { z } from 'zod';
import type { PlatformAdapters } from '../../platform';
import type { Logger } from '../logger';
import { parseStored, serializeStored } from '../storage';
import { AttemptLimiter, type AttemptResult } from './attempt-limiter';
import { createRecoveryCode, normalizeRecoveryCode } from './random';
import { hashSecret, matchesSecret, secretHashSchema, type SecretHash } from './secret-hash';

const STORE_KEY = 'admin-credentials';

const credentialsSchema = z.object({
  pin: secretHashSchema,
  pinLength: z.int(),
  recoveryCode: secretHashSchema,
});

type Credentials = z.infer<typeof credentialsSchema>;

/** The admin PIN and the recovery code that replaces a forgotten one. */
export class AdminAccess {
  readonly limiter: AttemptLimiter;

  constructor(
    private readonly adapters: Pick<PlatformAdapters, 'secretStore' | 'device'>,
    private readonly log: Logger,
  ) {
    this.limiter = new AttemptLimiter(adapters.secretStore, adapters.device, log);
  }

  async getPinLength(): Promise<number> {
    return (await this.loadCredentials()).pinLength;
  }

  verifyPin(pin: string): Promise<AttemptResult> {
    return this.limiter.attempt(async () => matchesSecret(pin, (await this.loadCredentials()).pin));
  }

  verifyRecoveryCode(code: string): Promise<AttemptResult> {
    return this.limiter.attempt(async () =>
      matchesSecret(normalizeRecoveryCode(code), (await this.loadCredentials()).recoveryCode),
    );
  }

  /** Sets the PIN and returns a new recovery code, which cannot be read again. */
  async resetCredentials(pin: string): Promise<string> {
    const { device } = this.adapters;
    const recoveryCode = createRecoveryCode(device);
    await this.saveCredentials(pin, await hashSecret(normalizeRecoveryCode(recoveryCode), device));
    return recoveryCode;
  }

  /** Keeps the recovery code. */
  async changePin(pin: string): Promise<void> {
    await this.saveCredentials(pin, (await this.loadCredentials()).recoveryCode);
  }

  private async saveCredentials(pin: string, recoveryCode: SecretHash): Promise<void> {
    const pinHash = await hashSecret(pin, this.adapters.device);
    const credentials: Credentials = { pin: pinHash, pinLength: pin.length, recoveryCode };
    await this.adapters.secretStore.setItem(STORE_KEY, serializeStored(credentials));
    this.log('info', 'Admin PIN set');
  }

  private async loadCredentials(): Promise<Credentials> {
    const text = await this.adapters.secretStore.getItem(STORE_KEY);
    if (text === null) throw new Error('No admin PIN is stored');
    return parseStored(credentialsSchema, text);
  }
}
