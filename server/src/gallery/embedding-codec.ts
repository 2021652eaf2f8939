/** Embeddings are stored as little-endian float32 values. */
export function encodeEmbedding(embedding: Float32Array): Buffer {
  return Buffer.from(embedding.buffer, embedding.byteOffset, embedding.byteLength);
}

export function decodeEmbedding(bytes: Buffer): Float32Array {
  // The copy aligns the values to four bytes.
  return new Float32Array(new Uint8Array(bytes).buffer);
}
