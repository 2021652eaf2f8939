export * from './image';
export * from './inference';
export * from './pipeline/protocol';
export { KIOSK_MODEL_NAMES, MODEL_SPECS, PHOTO_MODEL_NAMES } from './models/specs';
export { verifyModel } from './models/verification';
export {
  computeCosineSimilarity,
  EMBEDDING_LENGTH,
  EMBEDDING_MODEL_ID,
  fuseEmbeddings,
  normalizeEmbedding,
} from './recognition/embedding';
export { computeMatchScore } from './recognition/match-score';
export { analyzePhoto, type PhotoAnalysis } from './recognition/photo';
export { analyzeFrame } from './pipeline/analyze-frame';
export { createPipelineState, type PipelineState } from './pipeline/state';
export { type ErrorRates, getErrorRates } from './recognition/error-rates';
