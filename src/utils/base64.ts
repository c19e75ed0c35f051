// Each byte of a chunk is one argument of a call, and their number is limited.
const CHUNK_SIZE = 8192;

export function encodeBase64(bytes: Uint8Array): string {
  const chunks = [];
  for (let index = 0; index < bytes.length; index += CHUNK_SIZE) {
    chunks.push(String.fromCharCode(...bytes.subarray(index, index + CHUNK_SIZE)));
  }
  return btoa(chunks.join(""));
}

export function decodeBase64(text: string): Uint8Array<ArrayBuffer> {
  return Uint8Array.from(atob(text), (character) => character.charCodeAt(0));
}
