import {
  createCipheriv,
  createDecipheriv,
  createHmac,
  createSecretKey,
  hkdfSync,
  randomBytes,
} from 'node:crypto';

const CIPHER = 'aes-256-gcm';
const IV_BYTES = 12;
const TAG_BYTES = 16;

export type Keyring = ReturnType<typeof createKeyring>;

export function createKeyring(serverKey: string) {
  const derive = (purpose: string) =>
    createSecretKey(
      Buffer.from(
        hkdfSync(
          'sha256',
          Buffer.from(serverKey, 'base64'),
          'liftbar',
          purpose,
          32
        )
      )
    );
  const hasher = (purpose: string) => {
    const key = derive(purpose);
    return (text: string) => createHmac('sha256', key).update(text).digest();
  };
  const wrappingKey = derive('gate keys');

  return {
    hashCode: hasher('sign-in codes'),
    hashToken: hasher('session tokens'),
    hashProof: hasher('pairing proofs'),

    /** Bound to the gate's id, so it cannot be moved to another row. */
    encryptGateKey(gateId: string, gateKey: Uint8Array) {
      const iv = randomBytes(IV_BYTES);
      const cipher = createCipheriv(CIPHER, wrappingKey, iv).setAAD(
        Buffer.from(gateId)
      );
      return Buffer.concat([
        iv,
        cipher.update(gateKey),
        cipher.final(),
        cipher.getAuthTag(),
      ]);
    },

    gateKeyOf({ id, encryptedKey }: { id: string; encryptedKey: Buffer }) {
      const decipher = createDecipheriv(
        CIPHER,
        wrappingKey,
        encryptedKey.subarray(0, IV_BYTES)
      )
        .setAAD(Buffer.from(id))
        .setAuthTag(encryptedKey.subarray(-TAG_BYTES));
      return Buffer.concat([
        decipher.update(encryptedKey.subarray(IV_BYTES, -TAG_BYTES)),
        decipher.final(),
      ]);
    },
  };
}
