import { v5 as uuidV5 } from 'uuid';

// Stored ids are derived from this value, so it can never change.
const ID_NAMESPACE = '5d0c7a52-6b1e-4f0a-9c3d-8e27b4a1f6d9';

/** A UUIDv5 that every phone and the server compute identically from the same `parts`. */
export function deriveId(...parts: string[]): string {
  return uuidV5(parts.join('/'), ID_NAMESPACE);
}
