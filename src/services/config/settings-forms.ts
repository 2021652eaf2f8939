// The rules of each settings input. A custom issue names its message in `params.problem`.
import { createTextSchema } from '@lintel/contract';
import { z } from 'zod';
import { isPrivateHost, parseServerAddress, type AddressProblem } from '../api';
import { storedConfigSchema } from './kiosk-config';

const MAX_COOLDOWN_SEC = 3600;

export type InputProblem =
  | AddressProblem
  | 'httpNotPrivate'
  | 'cameraCodeInvalid'
  | 'cooldownInvalid'
  | 'pinInvalid'
  | 'pinMismatch';

function nameProblem(problem: InputProblem): { params: { problem: InputProblem } } {
  return { params: { problem } };
}

const kioskNameSchema = createTextSchema(40);
const pinSchema = z.string().refine(pin => /^\d{4,8}$/.test(pin), nameProblem('pinInvalid'));

const addressFieldsSchema = z
  .object({ address: z.string().trim().min(1), useHttps: z.boolean() })
  .transform(({ address, useHttps }, context) => {
    const parsed = parseServerAddress(address);
    if (!parsed.problem && (useHttps || isPrivateHost(parsed.serverHost))) {
      return { serverHost: parsed.serverHost, port: parsed.port, useHttps };
    }
    const problem = nameProblem(parsed.problem ?? 'httpNotPrivate');
    context.issues.push({ code: 'custom', path: ['address'], input: address, ...problem });
    return z.NEVER;
  });

// The code travels in an HTTP header, which carries only printable ASCII.
const cameraCodeSchema = createTextSchema(128)
  .min(1)
  .refine(code => /^[ -~]*$/.test(code), nameProblem('cameraCodeInvalid'));

export const serverFormSchema = z.object({
  server: addressFieldsSchema,
  cameraCode: cameraCodeSchema,
});

export const setupFormSchema = serverFormSchema.extend({
  kioskName: kioskNameSchema,
  pin: pinSchema,
});

export const kioskFormSchema = storedConfigSchema.pick({ lens: true, soundOn: true }).extend({
  kioskName: kioskNameSchema,
  cooldownSec: z
    .string()
    .trim()
    .refine(
      text => /^\d+$/.test(text) && Number(text) <= MAX_COOLDOWN_SEC,
      nameProblem('cooldownInvalid'),
    )
    .transform(Number),
});

/** `proof` is the current PIN or the recovery code. */
export const newPinFormSchema = z
  .object({ proof: z.string().trim().min(1), pin: pinSchema, repeatedPin: z.string() })
  .refine(form => form.pin === form.repeatedPin, {
    path: ['repeatedPin'],
    ...nameProblem('pinMismatch'),
  });
