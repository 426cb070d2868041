import { Secret, TOTP } from 'otpauth';

const BASE32 = /^[A-Z2-7]{8,}=*$/i;

/** Each way in which a member can prove a second factor: a TOTP secret, or null for another kind. */
export type SecondFactors = (string | null)[];

/** Null when the code is right, or none is needed. TOTP here is SHA-1, 6 digits and 30 seconds. */
export function secondFactorObstacle(
  factors: SecondFactors,
  code: string | undefined,
  now: number,
) {
  if (factors.length === 0) return null;
  const secrets = factors.flatMap((factor) => BASE32.exec(factor?.replace(/\s/g, '') ?? '') ?? []);
  if (secrets.length === 0) return 'unsupported_second_factor';
  if (!code) return 'code_required';
  const fits = (secret: string) =>
    TOTP.validate({ token: code, secret: Secret.fromBase32(secret), timestamp: now, window: 1 });
  return /^\d{6}$/.test(code) && secrets.some((secret) => fits(secret) !== null)
    ? null
    : 'bad_code';
}
