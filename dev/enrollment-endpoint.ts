import { loadModelRunner } from '@lintel/inference/node';
import { PHOTO_MODEL_NAMES, analyzePhoto } from '@lintel/vision';
import { buffer } from 'node:stream/consumers';
import type { Plugin } from 'vite';
import { MODELS_DIRECTORY } from '../scripts/model-manifest';
import { getErrorMessage } from '../src/services/logger';
import { readImage } from '../test/support/sample-images';
import type { DevServer } from './server/start-dev-server';

/** Resolves to the reply's JSON body. */
type Enroller = (name: string, jpegBytes: Buffer) => Promise<number[] | null>;

export function createServerEnroller(server: DevServer): Enroller {
  return async (name, jpegBytes) => {
    const code = name.toUpperCase().replace(/[^\p{L}\d]+/gu, '-');
    const refusal = await server.enrollPhoto(code, name, jpegBytes);
    if (refusal) throw new Error(refusal);
    return null;
  };
}

/** The fake's gallery is in the page, so this only computes the embedding. */
export async function createFakeEnroller(): Promise<Enroller> {
  const runner = await loadModelRunner(MODELS_DIRECTORY, PHOTO_MODEL_NAMES);
  return async (_name, jpegBytes) => {
    const { result } = await runner.run(analyzePhoto(await readImage(jpegBytes)));
    if (result.kind === 'refused') throw new Error(`The picture was refused: ${result.reason}`);
    return result.embedding;
  };
}

/** Serves `POST /dev/enroll?name=…`, whose body is a JPEG. */
export function createEnrollmentPlugin(enroll: Enroller): Plugin {
  return {
    name: 'lintel-dev-enrollment',
    configureServer({ middlewares }) {
      middlewares.use('/dev/enroll', async (request, response) => {
        const name = new URLSearchParams(request.url?.split('?')[1]).get('name') ?? '';
        try {
          response.end(JSON.stringify(await enroll(name, await buffer(request))));
        } catch (error) {
          response.writeHead(422, { 'content-type': 'text/plain' }).end(getErrorMessage(error));
        }
      });
    },
  };
}
