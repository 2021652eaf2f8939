// Runs in Chromium.
import {
  convertImageData,
  decodeImage,
  loadKioskModels,
} from '../../../bench/support/page-runtime';
import { CameraSession } from '../../support/sample-session';

export async function analyzeFiles(filesBase64: string[]) {
  const session = new CameraSession(await loadKioskModels());
  const analyses = [];
  for (const file of filesBase64)
    analyses.push(await session.showFrame(convertImageData(await decodeImage(file))));
  return analyses;
}
